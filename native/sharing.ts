import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from '@/services/device';

export const sharing: SharingService = {
  shareText: async (message) => void (await Share.share({ message })),

  // The file stays in the cache: on Android the other app reads it after the sheet has closed.
  async shareFile({ name, contents, mimeType, uniformTypeId }) {
    const file = new File(Paths.cache, name);
    file.write(contents);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeId });
  },
};
