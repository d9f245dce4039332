import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { fileName: '경력.csv', mimeType: 'text/csv', text: '\uFEFF날짜,공수' };
const pdf = { fileName: '공수표.pdf', html: '<p>공수표</p>', orientation: 'portrait' };
const sourceFile = new File(Paths.cache, 'source.pdf');

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(async () => {
  await sourceFile.write('%PDF-');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: sourceFile.uri });
});

test('shareMessage opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareMessage('ABCD2345');

  expect(share).toHaveBeenCalledWith({ message: 'ABCD2345' });
});

test('shareTextFile writes UTF-8 and keeps the byte order mark', async () => {
  await nativeSharing.shareTextFile(csvFile);

  expect(Buffer.from(getSharedFile().bytesSync())).toEqual(Buffer.from(csvFile.text));
});

test('shareTextFile passes the MIME type', async () => {
  await nativeSharing.shareTextFile(csvFile);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType: 'text/csv' });
});

test('shareTextFile sanitizes the file name', async () => {
  await nativeSharing.shareTextFile({ ...csvFile, fileName: '1/2공구 #3 100%.csv' });

  expect(getSharedFile().name).toBe('1_2공구 #3 100%.csv');
});

test('shareFile shares a renamed copy', async () => {
  await nativeSharing.shareFile({
    uri: sourceFile.uri,
    fileName: '명세서.pdf',
    mimeType: 'application/pdf',
  });

  expect(getSharedFile().name).toBe('명세서.pdf');
  expect(getSharedFile().textSync()).toBe(sourceFile.textSync());
});

test('sharePdf shares the printed file under fileName', async () => {
  await nativeSharing.sharePdf(pdf);

  expect(getSharedFile().name).toBe('공수표.pdf');
  expect(getSharedFile().textSync()).toBe('%PDF-');
});

test.each([
  ['portrait', { width: 595, height: 842 }],
  ['landscape', { width: 842, height: 595 }],
])('sharePdf prints %s A4 pages', async (orientation, expectedSize) => {
  await nativeSharing.sharePdf({ ...pdf, orientation });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
});
