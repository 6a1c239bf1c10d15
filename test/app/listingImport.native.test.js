import '../../mobile/lib/onDemandMessages';

import { getDocumentAsync } from 'expo-document-picker';

import { describeProblems } from '../../mobile/components/listingImport/problemText';
import { createPastedFile, pickSpreadsheet } from '../../mobile/lib/listingImport';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `content of ${uri}` })),
}));
jest.mock('../../mobile/lib/server', () => ({ callServer: jest.fn() }));

const ASSET = { name: 'bei.xlsx', uri: 'file:///cache/bei.xlsx', size: 9000 };

test('a picked file is read from its URI', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect(await pickSpreadsheet()).toEqual({
    fileName: 'bei.xlsx',
    base64: `content of ${ASSET.uri}`,
  });
});

test('cancelling the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeNull();
});

test('a file over 5 MB is refused before it is uploaded', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: 6_000_000 }] });
  await expect(pickSpreadsheet()).rejects.toMatchObject({ reason: 'importFileTooLarge' });
});

test('pasted rows are encoded as UTF-8', () => {
  const { base64 } = createPastedFile('Bébé\t5,000');
  expect(Buffer.from(base64, 'base64').toString()).toBe('Bébé\t5,000');
});

test("rows with the same problem are listed together, under the seller's heading", () => {
  const problems = [2, 3, 4, 9].map((row) => ({ row, reason: 'required', field: 'retailPrice' }));
  expect(describeProblems(problems, { retailPrice: 'Bei' })).toEqual([
    { title: 'Rows 2–4, 9 · Bei', message: 'Fill this in.' },
  ]);
});
