import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../../platform/file-sharer';
import { captureErrors } from '../capture-errors';

const DIRECTORY_NAME = 'shared-files';

export const iosFileSharer: FileSharer = {
  // `shareAsync` also resolves when the user cancels one destination. The sheet then stays open,
  // and the next destination still needs the file.
  shareFile: (file) => captureErrors(async () => shareAsync(await writeFile(file))),
  deleteSharedFile: () => captureErrors(deleteDirectory),
};

/** Returns the file's URI. */
async function writeFile({ name, writeContent }: SharedFile): Promise<string> {
  deleteDirectory();
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  try {
    await writeContent((text) => file.write(text, { append: true }));
  } catch (error) {
    deleteDirectory();
    throw error;
  }
  return file.uri;
}

function deleteDirectory(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
