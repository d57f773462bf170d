import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { TextFile } from '../../fakes/fake-file-sharer';

export const MAX_FILE_SIZE_MB = 1;
const BYTES_PER_MB = 1_000_000;

/** Resolves to `null` when the picker is cancelled. Rejects a file over the limit unread. */
export async function pickSampleFile(): Promise<TextFile | null> {
  const asset = (await getDocumentAsync({ type: ['application/json', 'text/plain'] })).assets?.[0];
  if (!asset) return null;
  const file = asset.file ?? new File(asset.uri);
  if (file.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new Error(`${asset.name} is larger than the limit of ${MAX_FILE_SIZE_MB} MB.`);
  }
  return { name: asset.name, text: await file.text() };
}
