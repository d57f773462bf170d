import { err } from 'neverthrow';

import { iosFileSharer } from './ios-file-sharer';

const mockFiles = new Map();
let mockSharedFile;

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    create = () => undefined;
    delete = () => mockFiles.clear();
  },
  File: class {
    constructor(_directory, name) {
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

it('shares all chunks as one file, and then deletes it', async () => {
  const writeContent = async (appendText) =>
    ['a,b\r\n', '1,2\r\n'].forEach((text) => appendText(text));

  await iosFileSharer.shareFile({ name: 'nights.csv', writeContent });

  expect(mockSharedFile).toEqual({ uri: 'nights.csv', text: 'a,b\r\n1,2\r\n' });
  expect(mockFiles.size).toBe(0);
});

it('neither shares nor keeps a file whose content failed', async () => {
  const writeContent = () => Promise.reject(new Error('The disk is full.'));

  const result = await iosFileSharer.shareFile({ name: 'nights.csv', writeContent });

  expect([result, mockSharedFile, mockFiles.size]).toEqual([err({ code: 'failed' }), null, 0]);
});
