import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  shareJson: (fileName: string, json: string) => Promise<void>;
  deleteSharedFiles: () => void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const deviceFileSharing: FileSharingService = {
  async shareJson(fileName, json) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    // The file outlives the sheet: on Android the receiving app may read it afterwards.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
