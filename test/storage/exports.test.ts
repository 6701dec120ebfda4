import ICAL from 'ical.js';
import { parse } from 'papaparse';
import { exportFile, type ExportKind } from '../../src/store/backup/exportFile';
import { formatCsv } from '../../src/utils/formatCsv';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';
import { buildUserData, startStoreWith } from './support';

async function exportText(kind: ExportKind, slices) {
  const { store, services } = await startStoreWith({ ...buildUserData(0, 0, 0), ...slices });
  expect(await store.dispatch(exportFile(kind))).toBe('shared');
  return services.fileExchange.temporaryFiles[0].text;
}

function parseRows(text: string) {
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the history CSV has a byte order mark, the local time, a text barcode and the current score', async () => {
  const product = buildProduct({ barcode: '0042563008123', name: 'Crème, "brûlée"', additives: ['en:e102'] });
  const partialProduct = buildProduct({ nutriments: {} });
  const { settings, scans } = buildUserData(2, 1, 0);
  const text = await exportText('history', {
    settings: { ...settings, profile: 'child' },
    products: { [product.barcode]: product, [partialProduct.barcode]: partialProduct },
    scans: [
      { ...scans[0], barcode: product.barcode, scannedAt: new Date(2026, 2, 5, 23, 30).toISOString() },
      { ...scans[1], barcode: partialProduct.barcode },
    ],
  });
  expect(text[0]).toBe('\uFEFF');
  expect(parseRows(text)).toEqual([
    {
      Scanned: '2026-03-05 23:30',
      Barcode: "'042563008123",
      Name: 'Crème, "brûlée"',
      Brand: '',
      Type: 'Food',
      Score: '90',
      Level: 'Good',
      Profile: 'Child (4–12)',
    },
    expect.objectContaining({ Score: '100', Level: 'Good (partial data)' }),
  ]);
});

test('the inventory CSV has one row per item', async () => {
  const item = buildInventoryItem({ name: '=1+1', quantity: 0, expiryDate: '2030-03-01', notes: 'Top shelf\nleft' });
  expect(parseRows(await exportText('inventory', { inventory: [item] }))).toEqual([
    {
      Name: "'=1+1",
      Barcode: '',
      Quantity: '0',
      Unit: 'Pieces',
      'Low-stock threshold': '',
      'Expiry date': '2030-03-01',
      'Warranty end date': '',
      'Reminder lead days': '3',
      Notes: 'Top shelf\nleft',
    },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+\n1', '＝1', '007', '1/2', '1e5', '4006381333931'])(
  'the cell %j stays text',
  (text) => expect(formatCsv([[text]], 'en-GB')).toBe(`\uFEFF"'${text}"\r\n`),
);

test('ordinary cells are not escaped, and the delimiter follows the region', () => {
  const rows = [['7 Up', '2030-03-01', 12]];
  expect(formatCsv(rows, 'en-US')).toBe('\uFEFF"7 Up","2030-03-01",12\r\n');
  expect(formatCsv(rows, 'de-DE')).toBe('\uFEFF"7 Up";"2030-03-01";12\r\n');
});

test('the calendar has an all-day event with 09:00 alarms for each running warranty', async () => {
  const notes = `${'Żółć 🍎 '.repeat(30)}\rEND:VEVENT`;
  const text = await exportText('warranties', {
    inventory: [
      buildInventoryItem({ id: 'a', name: 'Kettle; steel, 2\\l', warrantyEndDate: '2090-12-31', notes }),
      buildInventoryItem({ warrantyEndDate: '2090-01-01', reminderLeadDays: 0 }),
      buildInventoryItem({ warrantyEndDate: '2020-01-01' }),
      buildInventoryItem({ expiryDate: '2090-01-01' }),
    ],
  });
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const getValues = (component, ...names) => names.map((name) => String(component.getFirstPropertyValue(name)));
  expect(getValues(events[0], 'uid', 'summary', 'description')).toEqual([
    'shelfpeek-warranty-a',
    'Warranty ends: Kettle; steel, 2\\l',
    notes.replace('\r', '\n'),
  ]);
  expect(text).toContain('DTSTART;VALUE=DATE:20901231\r\nDTEND;VALUE=DATE:20910101\r\n');
  expect(text).toMatch(/\r\nDTSTAMP:\d{8}T\d{6}Z\r\n/);
  expect(
    events.map((event) => event.getAllSubcomponents('valarm').flatMap((alarm) => getValues(alarm, 'trigger'))),
  ).toEqual([['-P2DT15H', 'PT9H'], ['PT9H']]);
});

test.each(['history', 'inventory', 'warranties'] as const)('an empty %s export shares no file', async (kind) => {
  const { store, services } = await startStore();
  expect(await store.dispatch(exportFile(kind))).toBe('empty');
  expect(services.fileExchange.temporaryFiles).toEqual([]);
});
