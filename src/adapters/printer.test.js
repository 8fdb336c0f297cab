import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write(html);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

test('prints on A4 with the margins that iOS needs', async () => {
  await printer.printToFile('<p>Receipt</p>', 'account/receipt.pdf');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: '<p>Receipt</p>',
    width: 595,
    height: 842,
    margins: { top: 45, right: 48, bottom: 40, left: 48 },
  });
});

test('prints at the same text size whatever the font size of the phone', async () => {
  await printer.printToFile('<p>Receipt</p>', 'account/receipt.pdf');

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

test('moves the PDF out of the cache, which the system may purge', async () => {
  await printer.printToFile('<p>Notice</p>', 'account/notice.pdf');

  expect(await new File(Paths.document, 'account/notice.pdf').text()).toBe('<p>Notice</p>');
  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
});
