import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services';
import { getDocumentFile } from './files';
import { waitForSheetDismissal } from './sheet-dismissal';

export const sharing: Sharing = {
  async shareFile({ path, fileName, mimeType }) {
    // The receiver sees the file's own name, so a renamed copy is shared. An Android receiver reads
    // it after shareAsync resolves, so the copy stays until the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const copy = new File(directory, fileName.replaceAll('/', '-'));
    await getDocumentFile(path).copy(copy);
    await waitForSheetDismissal();
    await shareAsync(copy.uri, { mimeType });
  },
  async shareText(text) {
    await waitForSheetDismissal();
    await Share.share({ message: text });
  },
};
