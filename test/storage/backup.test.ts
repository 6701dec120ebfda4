import * as fc from 'fast-check';
import { formatBackup, parseBackup } from '../../src/store/backup/backupFormat';
import { combineUserData } from '../../src/store/backup/combineUserData';
import { exportFile } from '../../src/store/backup/exportFile';
import { openBackupFile, restoreBackup } from '../../src/store/backup/restoreThunks';
import { deleteAllData } from '../../src/store/deleteAllData';
import { createPendingProduct } from '../../src/utils/productFields';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';
import { buildUserData, getUserData, restartStore, startStoreWith, waitForPendingPromises } from './support';

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-06-01T10:00:00.000Z';
const data = buildUserData(4, 2, 2);
let backupText: string;

beforeAll(async () => {
  backupText = (await formatBackup(data, LATER)).join('');
});

test.each(['merge', 'replace'] as const)('backup, deletion and %s restore everything, also twice', async (mode) => {
  const app = await startStoreWith(buildUserData(250, 20, 5));
  const { dispatch } = app.store;
  const { fileExchange } = app.services;
  expect(await dispatch(exportFile('backup'))).toBe('shared');
  const expected = getUserData(app.store);
  const [file] = fileExchange.temporaryFiles;
  expect(file.name).toMatch(/^shelfpeek-backup-\d{4}-\d\d-\d\d\.json$/);
  expect(expected.settings.lastBackupAt).toBe(JSON.parse(file.text).createdAt);

  await dispatch(deleteAllData());
  expect(fileExchange.temporaryFiles).toEqual([]);
  fileExchange.selectedText = file.text;
  for (let count = 0; count < 2; count += 1) {
    const fractions = [];
    const { backup } = await dispatch(openBackupFile());
    expect(await dispatch(restoreBackup(backup, mode, (fraction) => fractions.push(fraction)))).toBe(true);
    expect(fractions.at(-1)).toBe(1);
    expect(getUserData(app.store)).toEqual(expected);
  }
  expect(getUserData((await restartStore(app)).store)).toEqual(expected);
});

test('a backup that could not be shared does not count as the last backup', async () => {
  const { store, services } = await startStoreWith(data);
  services.fileExchange.shareFile = () => Promise.reject(new Error('Disk full'));
  expect(await store.dispatch(exportFile('backup'))).toBe('failed');
  expect(store.getState().settings.lastBackupAt).toBeUndefined();
});

describe('parsing', () => {
  test('a file saved again with a byte order mark, CRLF and other indentation is the same backup', async () => {
    const editedText = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, '\t').replaceAll('\n', '\r\n')}\r\n`;
    expect((await parseBackup(editedText)).backup.data).toEqual({
      ...data,
      settings: { ...data.settings, lastBackupAt: LATER },
    });
  });

  test('a file cut at any length is reported as truncated', async () => {
    const causes = new Set();
    for (let length = 0; length < backupText.length - 1; length += length < 100 ? 1 : 7) {
      causes.add((await parseBackup(backupText.slice(0, length))).cause);
    }
    expect([...causes]).toEqual(['truncated']);
  });

  test.each([
    ['foreign', () => '{"name":"another app","formatVersion":1}'],
    ['foreign', () => 'Name,Barcode\r\nMilk,4006381333931'],
    ['foreign', () => 'null'],
    ['newer', () => '{"format":"shelfpeek-backup","formatVersion":99}'],
    ['truncated', () => JSON.stringify({ ...JSON.parse(backupText), inventory: undefined })],
  ])('a %s file is rejected', async (cause, getText) => {
    expect(await parseBackup(getText())).toEqual({ kind: 'rejected', cause });
  });

  test('an oversized, an unreadable and a cancelled selection are told apart', async () => {
    const { store, services } = await startStore();
    expect(await store.dispatch(openBackupFile())).toBeUndefined();
    services.fileExchange.selectJsonFile = jest.fn().mockResolvedValueOnce({ kind: 'oversized' }).mockRejectedValue('');
    expect((await store.dispatch(openBackupFile())).cause).toBe('oversized');
    expect((await store.dispatch(openBackupFile())).cause).toBe('unreadable');
    expect(services.fileExchange.selectJsonFile).toHaveBeenCalledWith(150_000_000);
  });

  test('invalid and overlong records are counted and left out, and a repeated id counts once', async () => {
    const file = JSON.parse(backupText);
    file.scans.push(file.scans[0], { id: 'no-other-field' });
    file.inventory[0].notes = 'x'.repeat(300_000);
    file.settings.allergens.push('sand');
    const { backup } = await parseBackup(JSON.stringify(file));
    expect(backup).toMatchObject({ invalidRecordCount: 2, areSettingsIntact: false });
    expect(backup.data).toMatchObject({ ...data, inventory: data.inventory.slice(1) });
  });

  test('no mutation of a backup crashes, or stores a record that the next launch rejects', async () => {
    const tokens = backupText.split(/("[^"]*"|\d+|true|false)/);
    const replacement = fc.oneof(
      fc.json({ maxDepth: 2 }),
      fc.constantFrom('', '-1', '1e999', '"__proto__"', '"constructor"', '"2027-02-30"', '"\\ud800"', '[]', 'null'),
      fc.constantFrom(...tokens),
    );
    const mutations = fc.array(fc.tuple(fc.nat((tokens.length - 3) / 2), replacement), { minLength: 1, maxLength: 2 });
    let restoredCount = 0;
    const property = fc.asyncProperty(mutations, fc.constantFrom('merge', 'replace'), async (edits, mode) => {
      const mutatedTokens = edits.reduce((result, [index, text]) => result.with(2 * index + 1, text), tokens);
      const { backup } = await parseBackup(mutatedTokens.join(''));
      if (!backup) return;
      const app = await startStoreWith(data);
      expect(await app.store.dispatch(restoreBackup(backup, mode))).toBe(true);
      await waitForPendingPromises();
      const { store } = await restartStore(app);
      expect(store.getState().storage.damageNotice).toBeUndefined();
      expect(getUserData(store)).toEqual(getUserData(app.store));
      restoredCount += 1;
    });
    await fc.assert(property, { seed: 1, numRuns: Number(process.env.BACKUP_MUTATION_COUNT ?? 300), unbiased: true });
    expect(restoredCount).toBeGreaterThan(50);
  }, 600_000);
});

describe('combining', () => {
  function merge(current, restored) {
    return combineUserData({ ...data, ...current }, { ...data, ...restored }, 'merge');
  }

  function mergeProducts(current, restored) {
    const { barcode } = current;
    return merge({ products: { [barcode]: current } }, { products: { [barcode]: restored } }).products[barcode];
  }

  test.each(['merge', 'replace'] as const)('%s takes no permission state or notification id from the file', (mode) => {
    const restored = {
      ...data,
      settings: { ...data.settings, notificationPermission: 'granted', disclaimerAccepted: false },
      inventory: [buildInventoryItem({ id: 'new', notificationIds: ['other-phone'], lowStockNotified: true })],
    };
    const { settings, inventory } = combineUserData(data, restored, mode);
    expect(settings).toMatchObject({ notificationPermission: 'unknown', disclaimerAccepted: true });
    expect(inventory.at(-1)).toMatchObject({ id: 'new', notificationIds: [], lowStockNotified: true });
  });

  test('merge keeps the allergens and avoided terms of both sides, and switches no reminder off', () => {
    const settings = { allergens: ['milk'], avoidedTerms: ['Palm Oil', 'gelatine'], expiryReminders: false };
    expect(merge({}, { settings: { ...data.settings, ...settings, profile: 'child' } }).settings).toMatchObject({
      allergens: ['peanuts', 'milk'],
      avoidedTerms: ['palm oil', 'gelatine'],
      expiryReminders: true,
      profile: 'child',
    });
  });

  test('merge keeps the fresher fetched data and the user edits of both sides, in either direction', () => {
    const userLabel = { ingredientsText: 'Peanuts', nutriments: {} };
    const first = buildProduct({ name: 'Old', fetchedAt: EARLIER, userName: 'Later edit', editedAt: LATER });
    const second = buildProduct({ name: 'New', fetchedAt: LATER, userName: 'Edit', userLabel, editedAt: EARLIER });
    const expected = { ...second, userName: 'Later edit', editedAt: LATER };
    expect([mergeProducts(first, second), mergeProducts(second, first)]).toEqual([expected, expected]);
  });

  test('merge keeps "Not my product", and prefers a found product to a pending one', () => {
    const found = buildProduct();
    const pending = createPendingProduct(found.barcode);
    const rejected = { ...pending, status: 'notFound', isFetchedDataRejected: true, editedAt: EARLIER };
    expect([mergeProducts(found, rejected), mergeProducts(rejected, found)]).toEqual([rejected, rejected]);
    expect(mergeProducts(pending, found)).toEqual(found);
  });

  test('merge takes the later version of an item and keeps notes and a warranty that only the other has', () => {
    const older = buildInventoryItem({ notes: 'Receipt in drawer', warrantyEndDate: '2030-01-01', updatedAt: EARLIER });
    const newer = buildInventoryItem({ id: older.id, name: older.name, quantity: 7, updatedAt: LATER });
    const expected = [{ ...older, quantity: 7, updatedAt: LATER }];
    expect(merge({ inventory: [older] }, { inventory: [newer] }).inventory).toEqual(expected);
    expect(merge({ inventory: [newer] }, { inventory: [older] }).inventory).toEqual(expected);
  });

  test('merge skips a shopping line that differs only in case, and keeps one with other accents', () => {
    const [line, ...restoredLines] = ['Pâte', 'pâte', 'Pâté'].map((text, index) => ({
      id: `line-${index}`,
      text,
      createdAt: EARLIER,
    }));
    const { shoppingLines } = merge({ shoppingLines: [line] }, { shoppingLines: restoredLines });
    expect(shoppingLines.map(({ text }) => text)).toEqual(['Pâte', 'Pâté']);
  });

  test('merge interleaves scans, newest first', () => {
    const [first, second, third, fourth] = data.scans;
    expect(merge({ scans: [second, fourth] }, { scans: [first, second, third] }).scans).toEqual(data.scans);
  });
});
