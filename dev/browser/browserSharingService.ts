import type { SharingService } from '../../src/services/sharingService';

/** Downloads the file. */
export const browserSharingService: SharingService = {
  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = mimeType === 'image/png' ? 'togs-outfit.png' : 'togs-export.zip';
    link.click();
  },
};
