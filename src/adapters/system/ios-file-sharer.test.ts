import { err } from 'neverthrow';

import { iosFileSharer } from './ios-file-sharer';

const mockFiles = new Map();
let mockSharedFile;

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    exists = mockFiles.size > 0;
    delete = () => mockFiles.clear();
  },
  File: class {
    constructor(_cacheDirectory, _directoryName, name) {
      this.uri = name;
    }
    create = () => mockFiles.set(this.uri, '');
    write = (text, { append }) =>
      mockFiles.set(this.uri, (append ? mockFiles.get(this.uri) : '') + text);
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri) => void (mockSharedFile = { uri, text: mockFiles.get(uri) }),
}));

beforeEach(() => {
  mockSharedFile = null;
});

it('shares all chunks as one file', async () => {
  const writeContent = async (appendText) =>
    ['a,b\r\n', '1,2\r\n'].forEach((text) => appendText(text));

  await iosFileSharer.shareFile({ name: 'nights.csv', writeContent });

  expect(mockSharedFile).toEqual({ uri: 'nights.csv', text: 'a,b\r\n1,2\r\n' });
});

it('keeps only the latest file, for a share sheet that is still open', async () => {
  const writeContent = async () => undefined;

  await iosFileSharer.shareFile({ name: 'first.csv', writeContent });
  await iosFileSharer.shareFile({ name: 'second.csv', writeContent });

  expect([...mockFiles.keys()]).toEqual(['second.csv']);
});

it('deletes the shared file on request', async () => {
  await iosFileSharer.shareFile({ name: 'nights.csv', writeContent: async () => undefined });

  await iosFileSharer.deleteSharedFile();

  expect(mockFiles.size).toBe(0);
});

it('neither shares nor keeps a file whose content failed', async () => {
  const writeContent = () => Promise.reject(new Error('The disk is full.'));

  const result = await iosFileSharer.shareFile({ name: 'nights.csv', writeContent });

  expect([result, mockSharedFile, mockFiles.size]).toEqual([err({ code: 'failed' }), null, 0]);
});
