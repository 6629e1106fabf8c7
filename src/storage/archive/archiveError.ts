export type ArchiveErrorCode =
  | 'notZip'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'unsafePath'
  | 'unknownFormat'
  | 'multipleBackups'
  | 'newerVersion'
  | 'archiveTooLarge'
  | 'entryTooLarge';

/** The picked file cannot be imported. `code` selects the message for the user. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
