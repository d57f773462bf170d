import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../../platform/file-sharer';
import { captureErrors } from '../capture-errors';

const DIRECTORY_NAME = 'shared-files';

export const iosFileSharer: FileSharer = {
  shareFile: (file) => captureErrors(() => shareTemporaryFile(file)),
};

async function shareTemporaryFile({ name, writeContent }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  try {
    const file = new File(directory, name);
    file.create({ overwrite: true });
    await writeContent((text) => file.write(text, { append: true }));
    await shareAsync(file.uri);
  } finally {
    // Also removes a file that was left by a termination with the share sheet open.
    directory.delete();
  }
}
