import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services';
import { getDownloadDirectory } from './localFiles';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareDownload({ url, headers, fileName }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    // The file stays until sign-out: on Android the receiving app reads it after the sheet has closed.
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
    await shareAsync(file.uri);
  },
};
