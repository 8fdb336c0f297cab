import exitSample from '../../contract/inspection-exit.json';
import { createTestStore } from '../../test/createTestStore';
import { buildReceiptedRental } from '../../test/documentFactories';
import { ensureDocumentPdf, shareDocumentPdf } from './documentFiles';
import { embedImages } from './images';

const PDF_URL = '/files/stored.pdf';

function createPhone(overrides) {
  const { receipt, records } = buildReceiptedRental(overrides);
  const { store, adapters } = createTestStore({ records });
  async function readPdf(document = receipt) {
    const path = await store.dispatch(ensureDocumentPdf(document));
    return adapters.files.contentsByPath.get(path).toString();
  }
  return { receipt, store, adapters, readPdf };
}

describe('ensureDocumentPdf', () => {
  test('downloads the stored PDF', async () => {
    const { readPdf } = createPhone({ receipt: { pdfUrl: PDF_URL } });

    expect(await readPdf()).toBe('https://api.quitus.test/files/stored.pdf');
  });

  test('opens a downloaded PDF again without the network', async () => {
    const { readPdf, adapters } = createPhone({ receipt: { pdfUrl: PDF_URL } });
    await readPdf();
    adapters.files.download.mockRejectedValue(new Error('offline'));

    expect(await readPdf()).toBe('https://api.quitus.test/files/stored.pdf');
  });

  test('renders the snapshot when the stored PDF cannot be downloaded', async () => {
    const { readPdf, adapters } = createPhone({ receipt: { pdfUrl: PDF_URL } });
    adapters.files.download.mockRejectedValue(new Error('offline'));

    expect(await readPdf()).toContain('Q-2027-0001');
  });

  test('shows the void mark instead of the stored PDF', async () => {
    const { readPdf, receipt } = createPhone({ receipt: { pdfUrl: PDF_URL } });
    await readPdf();

    expect(await readPdf({ ...receipt, voidedAt: '2027-04-03T10:00:00Z' })).toContain(
      'been voided',
    );
  });

  test('replaces the number-pending copy once the number is known', async () => {
    const { readPdf, receipt } = createPhone();
    await readPdf({ ...receipt, number: null });

    expect(await readPdf()).not.toContain('Number pending');
  });

  test('prints once for concurrent and later requests', async () => {
    const { readPdf, adapters } = createPhone();

    await Promise.all([readPdf(), readPdf()]);
    await readPdf();

    expect(adapters.printer.printToFile).toHaveBeenCalledTimes(1);
  });

  test('embeds the signature', async () => {
    const { readPdf } = createPhone({ landlord: { signatureUrl: '/files/signature.png' } });

    expect(await readPdf()).toContain('<img src="data:image/png;base64,');
  });

  test('fails rather than print without the signature', async () => {
    const { readPdf, adapters } = createPhone({ landlord: { signatureUrl: '/files/absent.png' } });
    adapters.files.download.mockRejectedValue(new Error('offline'));

    await expect(readPdf()).rejects.toThrow('offline');
  });
});

describe('a photo that cannot be downloaded', () => {
  const { content, signatures } = exitSample;
  const report = {
    id: 'report',
    kind: 'inspection',
    issuedOn: '2027-04-30',
    snapshot: { ...content, signatures },
  };

  function createPhoneWithoutPhotos() {
    const phone = createPhone();
    const { download } = phone.adapters.files;
    const downloadFile = download.getMockImplementation();
    download.mockImplementation((url, ...rest) =>
      url.endsWith('.jpg') ? Promise.reject(new Error('offline')) : downloadFile(url, ...rest),
    );
    return phone;
  }

  test('is omitted from a copy without a number', async () => {
    const { readPdf } = createPhoneWithoutPhotos();

    expect(await readPdf({ ...report, number: null })).not.toContain('image/jpeg');
  });

  test('fails the numbered copy', async () => {
    const { readPdf } = createPhoneWithoutPhotos();

    await expect(readPdf({ ...report, number: 'E-2027-0002' })).rejects.toThrow('offline');
  });
});

test('shares the PDF under a readable name', async () => {
  const { store, adapters, receipt } = createPhone();

  await store.dispatch(shareDocumentPdf(receipt));

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), {
    fileName: 'Q-2027-0001_Rent-receipt_2027-04_Lea-Fontaine.pdf',
    mimeType: 'application/pdf',
  });
});

test('downscales a photo to its maxDimension', async () => {
  const { store, adapters } = createPhone();

  await store.dispatch(embedImages('<img src="/files/photo.jpg?maxDimension=400">'));

  expect(adapters.images.resizeToJpeg).toHaveBeenCalledWith(expect.stringContaining('photo.jpg'), {
    maxDimension: 400,
    quality: 0.6,
  });
});
