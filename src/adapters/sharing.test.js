import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHARE_OPTIONS = { fileName: 'Q-2027-0001.pdf', mimeType: 'application/pdf' };
const SHARED_URI = 'file:///mock/cache/share/Q-2027-0001.pdf';

test('shares a copy under fileName', async () => {
  new File(Paths.document, 'a.pdf').write('receipt');

  await sharing.shareFile('a.pdf', SHARE_OPTIONS);

  expect(shareAsync).toHaveBeenCalledWith(SHARED_URI, { mimeType: 'application/pdf' });
  expect(await new File(SHARED_URI).text()).toBe('receipt');
});

test('a second share under the same name has the new content', async () => {
  new File(Paths.document, 'a.pdf').write('receipt');
  new File(Paths.document, 'b.pdf').write('void receipt');

  await sharing.shareFile('a.pdf', SHARE_OPTIONS);
  await sharing.shareFile('b.pdf', SHARE_OPTIONS);

  expect(await new File(SHARED_URI).text()).toBe('void receipt');
});
