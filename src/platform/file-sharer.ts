import type { PlatformResult } from './platform-result';

export interface SharedFile {
  name: string;
  /** Produces the content in chunks, so that a large export is never in memory at once. */
  writeContent: (appendText: (text: string) => void) => Promise<void>;
}

export interface FileSharer {
  /** Writes a temporary file in place of the previous one, and opens the share sheet. */
  shareFile(file: SharedFile): PlatformResult;
  /** Succeeds when there is no such file. */
  deleteSharedFile(): PlatformResult;
}
