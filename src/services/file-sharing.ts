import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  shareJson: (fileName: string, json: string) => Promise<void>;
}

export const deviceFileSharing: FileSharingService = {
  async shareJson(fileName, json) {
    // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
