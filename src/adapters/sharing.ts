import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services';
import { getDocumentFile } from './files';
import { waitForSheetDismissal } from './sheet-dismissal';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

async function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  deleteSharedFiles,
  async shareFile({ path, fileName, mimeType }) {
    // The receiver sees the file's own name, so a renamed copy is shared. An Android receiver reads
    // it after shareAsync resolves, so the copy stays until the next share.
    await deleteSharedFiles();
    const directory = getSharedDirectory();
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
