import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { renderWithStore } from '../../../test/renderApp';
import { ExportScreen } from './ExportScreen';

const READY_EXPORT = {
  status: 'ready',
  progress: 1,
  fileName: 'Quitus-export-2027-04-03.zip',
  documentCount: 42,
  photoCount: 7,
  missingPhotoCount: 0,
  byteCount: 12_340_000,
  createdAt: '2027-04-03T10:00:00Z',
  expiresAt: '2027-04-10T10:00:00Z',
};

const buildExportReply = (overrides) => ({ data: { ...READY_EXPORT, ...overrides } });
const pressButton = (name) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));

/** `replies` answer the successive polls. */
async function renderScreen(...replies) {
  const api = createScriptedApi();
  replies.forEach((reply) => api.scriptReply('GET /export', reply));
  const { adapters } = await renderWithStore(<ExportScreen />, { httpAdapter: api.httpAdapter });
  return { api, adapters };
}

function stallDownload({ files }, bytesWritten) {
  files.download.mockImplementationOnce((url, headers, path, { signal, onProgress }) => {
    onProgress({ bytesWritten });
    return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  });
}

test('a requested export shows the server’s progress', async () => {
  const buildingReply = buildExportReply({ status: 'building', progress: 0.4, expiresAt: null });
  const { api } = await renderScreen(buildErrorReply(404, 'not_found'), buildingReply);
  api.scriptReply('POST /export', buildingReply);

  await pressButton('Create my export');

  expect(screen.getByText('40%')).toBeVisible();
});

test('polling follows a running export until it is ready', async () => {
  await renderScreen(buildExportReply({ status: 'building', progress: 0.4 }), buildExportReply());

  expect(await screen.findByText('12.4 MB', {}, { timeout: 30_000 })).toBeVisible();
});

test('the archive is shared under its name', async () => {
  const { adapters } = await renderScreen(buildExportReply());

  await pressButton('Save or share');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), {
    fileName: 'Quitus-export-2027-04-03.zip',
    mimeType: 'application/zip',
  });
});

test('a second share reuses the download', async () => {
  const { adapters } = await renderScreen(buildExportReply());

  await pressButton('Save or share');
  await pressButton('Save or share');

  expect(adapters.files.download).toHaveBeenCalledTimes(1);
});

test('leaving the screen removes the download', async () => {
  const { adapters } = await renderScreen(buildExportReply());
  await pressButton('Save or share');

  screen.unmount();

  expect(adapters.files.contentsByPath.size).toBe(0);
});

test('a download shows its progress', async () => {
  const { adapters } = await renderScreen(buildExportReply());
  stallDownload(adapters, 6_170_000);

  await pressButton('Save or share');

  expect(screen.getByText('50%')).toBeVisible();
});

test('a cancelled download is not an error', async () => {
  const { adapters } = await renderScreen(buildExportReply());
  stallDownload(adapters, 0);
  await pressButton('Save or share');

  await pressButton('Cancel');

  expect(screen.getByText('Your export is ready')).toBeVisible();
  expect(screen.queryByText(/didn’t finish/)).toBeNull();
});

test('a failed download says what to check', async () => {
  const { adapters } = await renderScreen(buildExportReply());
  adapters.files.download.mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Save or share');

  expect(screen.getByText(/your phone’s free space/)).toBeVisible();
});

test('an unreachable server is asked again on request', async () => {
  await renderScreen(LOST_REPLY, buildExportReply());

  await pressButton('Try again');

  expect(screen.getByText('Your export is ready')).toBeVisible();
});

test('missing photos are reported', async () => {
  await renderScreen(buildExportReply({ missingPhotoCount: 2 }));

  expect(screen.getByText(/2 photos are missing/)).toBeVisible();
});
