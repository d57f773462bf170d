import type { PlatformResult } from './platform-result';

export interface SharedFile {
  name: string;
  /** Produces the content in chunks, so that a large export is never in memory at once. */
  writeContent: (appendText: (text: string) => void) => Promise<void>;
}

export interface FileSharer {
  /** Writes a temporary file, opens the share sheet and deletes the file afterwards. */
  shareFile(file: SharedFile): PlatformResult;
}
