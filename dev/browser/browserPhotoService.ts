import { createPhonePhotoService, type PhotoService } from '../../src/services/photoService';

/** The picker and the manipulator run in a browser, where their temporary files are object URLs. */
export function createBrowserPhotoService(): PhotoService {
  return { ...createPhonePhotoService(), removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri) };
}
