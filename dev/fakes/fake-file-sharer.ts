import { createNanoEvents } from 'nanoevents';
import { ok, ResultAsync } from 'neverthrow';

import type { FileSharer, SharedFile } from '../../src/platform/file-sharer';
import type { PlatformError, PlatformResult } from '../../src/platform/platform-result';

export interface TextFile {
  name: string;
  text: string;
}

export class FakeFileSharer implements FileSharer {
  readonly events = createNanoEvents<{ share: (file: TextFile) => void }>();
  lastSharedFile: TextFile | null = null;

  async shareFile({ name, writeContent }: SharedFile): PlatformResult {
    const chunks: string[] = [];
    const result = await ResultAsync.fromPromise(
      writeContent((text) => chunks.push(text)),
      (): PlatformError => ({ code: 'failed' }),
    );
    return result.map(() => {
      this.lastSharedFile = { name, text: chunks.join('') };
      this.events.emit('share', this.lastSharedFile);
    });
  }

  deleteSharedFile(): PlatformResult {
    this.lastSharedFile = null;
    return Promise.resolve(ok());
  }
}
