import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { shareDocument } from '../../mobile/lib/documents/shareDocument';
import { shareFile } from '../../mobile/lib/shareFile';
import { applyUid } from '../../mobile/store/accountStore';
import '../../mobile/store/startupStore';

jest.mock('../../mobile/lib/account', () => ({}));
jest.mock('../../mobile/lib/server', () => ({}));
jest.mock('../../mobile/lib/alerts', () => ({ dismissAlerts: async () => {} }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const EXPORT = { fileName: 'orders.csv', mimeType: 'text/csv', text: 'Order,Total' };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function shareReceipt() {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, base64: btoa('%PDF') });
  await shareDocument({ baseName: 'fyeka-receipt', html: '<p>Receipt</p>' });
  return printedFile;
}

test('a text export is shared as a file', async () => {
  await shareFile(EXPORT);
  expect(await getSharedFile().text()).toBe(EXPORT.text);
});

test('a document is shared as a PDF under its own name', async () => {
  await shareReceipt();
  expect(getSharedFile().name).toBe('fyeka-receipt.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test("the printer's copy of a document is deleted", async () => {
  expect((await shareReceipt()).exists).toBe(false);
});

test('signing out deletes shared files', async () => {
  applyUid('asha');
  await shareFile(EXPORT);
  applyUid(null);
  expect(getSharedFile().exists).toBe(false);
});
