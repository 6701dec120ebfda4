import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileExchange } from '../../src/services/createFileExchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.useFakeTimers();

async function shareText(fileExchange) {
  await fileExchange.shareFile({ name: 'items.csv', mimeType: 'text/csv', parts: ['Crème', ' brûlée'] });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('a shared file stays for the receiving app, and is removed after an hour or on request', async () => {
  const fileExchange = createFileExchange();
  const firstFile = await shareText(fileExchange);
  jest.advanceTimersByTime(59 * 60_000);
  const secondFile = await shareText(fileExchange);
  expect(await firstFile.text()).toBe('Crème brûlée');
  jest.advanceTimersByTime(60_000);
  expect([firstFile.exists, secondFile.exists]).toEqual([false, true]);
  await fileExchange.removeTemporaryFiles();
  expect(secondFile.exists).toBe(false);
});

test.each([
  [2, { kind: 'selected', text: '{}' }],
  [1, { kind: 'oversized' }],
])("with a limit of %i bytes, the document picker's copy is removed", async (maxByteCount, expected) => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'backup.json');
  copy.create({ intermediates: true });
  copy.write('{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  expect(await createFileExchange().selectJsonFile(maxByteCount)).toEqual(expected);
  expect(copy.exists).toBe(false);
});
