import { Platform } from 'react-native';

import { iosFileSharer } from '../../src/adapters/system/ios-file-sharer';
import type { TextFile } from '../fakes/fake-file-sharer';

/** A browser downloads the file. An iPhone shows its share sheet. */
export async function saveSharedFile({ name, text }: TextFile): Promise<void> {
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return;
  }
  const result = await iosFileSharer.shareFile({
    name,
    writeContent: (appendText) => Promise.resolve(text).then(appendText),
  });
  if (result.isErr()) throw new Error(`${name} could not be shared: ${result.error.code}.`);
}
