import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  /** Offers `content` as a file in the system's share sheet. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
}

export const deviceFileSharing: FileSharingService = {
  async shareJsonFile(fileName, content) {
    // The receiving app may read the file after the sheet has closed, so it stays in the cache.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
