/** No attempt received a response: the phone is offline, the server is down, or each attempt timed out. */
export class ServerUnreachableError extends Error {
  override name = 'ServerUnreachableError';
}
