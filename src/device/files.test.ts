import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPhone } from '../../__tests__/native/startPhone';

let documents;
let keptOutOfBackup;
let files;

/** The native module, on a real folder. It refuses what either platform does. A download's body is its URL. */
function nativeFileSystem() {
  return {
    RNFSDocumentDirectoryPath: documents,
    RNFSFileTypeRegular: 'file',
    exists: async path => fs.existsSync(path),
    stat: async path => ({ size: fs.statSync(path).size }),
    unlink: async path => fs.unlinkSync(path),
    hash: async (path, kind) => createHash(kind).update(fs.readFileSync(path)).digest('hex'),
    readDir: async path =>
      fs
        .readdirSync(path, { withFileTypes: true })
        .map(entry => ({ name: entry.name, type: entry.isFile() ? 'file' : 'folder' })),
    async mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        keptOutOfBackup.push(path);
      }
    },
    async moveFile(from, to) {
      fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
      fs.unlinkSync(from);
    },
    async downloadFile({ fromUrl, toFile }) {
      fs.writeFileSync(toFile, fromUrl);
      return { statusCode: 200, bytesWritten: fromUrl.length };
    },
  };
}

const save = (path, text) => files.download(text, path, () => {}, new AbortController().signal);
const read = path => fs.readFileSync(join(documents, path), 'utf8');

beforeEach(() => {
  jest.useFakeTimers();
  documents = fs.mkdtempSync(join(tmpdir(), 'whistlestop-'));
  keptOutOfBackup = [];
  startPhone('ios', { RNFSManager: nativeFileSystem() });
  ({ files } = jest.requireActual('./files'));
});

afterEach(() => fs.rmSync(documents, { recursive: true }));

test('a download creates its folder', async () => {
  await save('packages/a', 'abc');
  expect(read('packages/a')).toBe('abc');
});

test("a download's folder stays out of iCloud", async () => {
  await save('packages/a', 'abc');
  expect(keptOutOfBackup).toEqual([`${documents}/packages`]);
});

test("a file's size is in bytes", async () => {
  await save('packages/a', 'abc');
  expect(await files.size('packages/a')).toBe(3);
});

test('the checksum is SHA-256', async () => {
  await save('packages/a', 'abc');
  expect(await files.sha256('packages/a')).toMatch(/^ba7816bf8f01cfea/);
});

test('a move replaces the target', async () => {
  await save('packages/a', 'old');
  await save('packages/a.part', 'new');
  await files.move('packages/a.part', 'packages/a');
  expect(read('packages/a')).toBe('new');
});

test("a move creates the target's folder", async () => {
  await save('downloads/a', 'new');
  await files.move('downloads/a', 'packages/a');
  expect(read('packages/a')).toBe('new');
});

test('moving a missing file leaves the target alone', async () => {
  await save('packages/a', 'old');
  await expect(files.move('packages/gone', 'packages/a')).rejects.toThrow('packages/gone');
  expect(read('packages/a')).toBe('old');
});

test('a removed file is gone', async () => {
  await save('packages/a', 'abc');
  await files.remove('packages/a');
  expect(await files.list('packages')).toEqual([]);
});

test('removing a missing file does nothing', async () => {
  await expect(files.remove('packages/gone')).resolves.toBeUndefined();
});

test('a folder lists the relative paths of its own files', async () => {
  await save('packages/a', 'abc');
  await save('packages/inner/b', 'abc');
  expect(await files.list('packages')).toEqual(['packages/a']);
});

test('a missing folder lists nothing', async () => {
  expect(await files.list('packages')).toEqual([]);
});
