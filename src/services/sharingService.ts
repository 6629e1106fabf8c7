import { shareAsync } from 'expo-sharing';

export interface SharingService {
  shareFile(uri: string, mimeType: 'image/png' | 'application/zip'): Promise<void>;
}

export const phoneSharingService: SharingService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
