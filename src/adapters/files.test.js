import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from './files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

afterEach(() => files.removeDirectory('account'));

test('a write creates the missing directories', async () => {
  await files.writeBase64('account/photos/a.png', 'YWJj');

  expect(await new File(Paths.document, 'account/photos/a.png').text()).toBe('abc');
});

test('a write replaces the existing file', async () => {
  await files.writeText('account/a.txt', 'first');
  await files.writeText('account/a.txt', 'abc');

  expect(await files.readBase64('account/a.txt')).toBe('YWJj');
});

test('importUri copies the file and keeps the source', async () => {
  const sourceFile = new File(Paths.cache, 'picked.jpg');
  sourceFile.write('abc');

  await files.importUri(sourceFile.uri, 'account/a.jpg');

  expect(await files.readBase64('account/a.jpg')).toBe('YWJj');
  expect(sourceFile.exists).toBe(true);
});

test('getSha256 hashes the bytes of the file', async () => {
  await files.writeBase64('account/a.png', 'YWJj');

  expect(await files.getSha256('account/a.png')).toMatch(/^ba7816bf8f01cfea/);
});

test('download sends the headers and stores the body', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  downloadFile.mockImplementationOnce(async (url, file) => file.write('abc'));
  const headers = { Authorization: 'Bearer token' };

  await files.download('https://api.quitus.test/files/a.pdf', headers, 'account/a.pdf');

  expect(downloadFile.mock.lastCall[2]).toEqual({ headers });
  expect(await files.readBase64('account/a.pdf')).toBe('YWJj');
});

test('an interrupted download leaves no file at the path', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file) => {
    file.write('a');
    throw new Error('Connection reset');
  });

  const download = files.download('https://api.quitus.test/files/a.pdf', {}, 'account/a.pdf');

  await expect(download).rejects.toThrow('Connection reset');
  expect(await files.exists('account/a.pdf')).toBe(false);
});

test('getUploadPart describes the file as React Native’s FormData expects', async () => {
  await files.writeText('account/a.pdf', 'abc');

  expect(await files.getUploadPart('account/a.pdf', 'application/pdf')).toEqual({
    uri: 'file:///mock/document/account/a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

test('getUploadPart rejects a missing file', async () => {
  await expect(files.getUploadPart('account/a.pdf', 'application/pdf')).rejects.toThrow(
    'No file exists at path "account/a.pdf".',
  );
});

test('removeDirectory deletes the files inside it', async () => {
  await files.writeText('account/photos/a.jpg', 'abc');

  await files.removeDirectory('account');

  expect(await files.exists('account/photos/a.jpg')).toBe(false);
});

test('remove accepts a missing file', async () => {
  await expect(files.remove('account/missing.jpg')).resolves.toBeUndefined();
});

test.each(['share', 'ImagePicker', 'ImageManipulator', 'Print'])(
  'clearCache deletes the %s directory',
  async (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    new File(directory, 'copy').write('content');

    await files.clearCache();

    expect(directory.exists).toBe(false);
  },
);

test('clearCache deletes a temporary file and keeps a cached font', async () => {
  const temporaryFile = new File(Paths.cache, '5F0C1A2B-0000-4000-8000-000000000001.jpg');
  const fontFile = new File(Paths.cache, 'ExponentAsset-5f0c.ttf');
  [temporaryFile, fontFile].forEach((file) => file.write('content'));

  await files.clearCache();

  expect([temporaryFile.exists, fontFile.exists]).toEqual([false, true]);
});

test('clearCache empties the disk cache of displayed images', async () => {
  Image.clearDiskCache.mockClear();

  await files.clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
