import { getLanguage, i18n } from '../../i18n';
import { getUnitName } from '../../i18n/inventoryText';
import { computeScore } from '../../scoring/computeScore';
import type { CalendarDate } from '../../types/fields';
import type { UserData } from '../../types/userData';
import { formatBarcode } from '../../utils/barcode';
import { getLocalTimeAsUtc } from '../../utils/calendarDate';
import { formatCalendar, type AllDayEvent } from '../../utils/formatCalendar';
import { formatCsv, type CsvRow } from '../../utils/formatCsv';
import { getItemName, groupInventory } from '../../utils/inventoryGroups';
import { getProductName, getProductType } from '../../utils/productFields';
import { processInBatches } from '../persistence/timeSlicing';
import { selectProduct } from '../products/productsSlice';

const HISTORY_COLUMNS = ['scannedAt', 'barcode', 'name', 'brand', 'type', 'score', 'level', 'profile'] as const;
const INVENTORY_COLUMNS = [
  'name',
  'barcode',
  'quantity',
  'unit',
  'threshold',
  'expiryDate',
  'warrantyEndDate',
  'leadDays',
  'notes',
] as const;

/** `YYYY-MM-DD HH:mm` in the current time zone, which spreadsheets read as a date in every locale. */
function formatLocalTime(timestamp: string): string {
  return getLocalTimeAsUtc(new Date(timestamp)).toISOString().slice(0, 16).replace('T', ' ');
}

/** One row per scan, with the score that History displays. */
export async function formatHistoryCsv(data: UserData, regionTag: string | undefined): Promise<string> {
  const { profile } = data.settings;
  const cellsByBarcode = new Map<string, CsvRow>();
  function buildProductCells(barcode: string): CsvRow {
    const product = selectProduct(data, barcode);
    const { score, level, isPartial } = computeScore(product, profile);
    const levelText = i18n.t(`common.level.${level}`);
    return [
      formatBarcode(barcode),
      getProductName(product, getLanguage()),
      product?.brand,
      product && (product.status === 'found' || product.userType)
        ? i18n.t(`common.productType.${getProductType(product)}`)
        : undefined,
      score ?? undefined,
      isPartial && score !== null ? i18n.t('backup.partialLevel', { level: levelText }) : levelText,
      i18n.t(`common.profile.${profile}`),
    ];
  }

  const rows: CsvRow[] = [HISTORY_COLUMNS.map((column) => i18n.t(`backup.columns.${column}`))];
  await processInBatches(data.scans, (scans) => {
    for (const { barcode, scannedAt } of scans) {
      const productCells = cellsByBarcode.get(barcode) ?? buildProductCells(barcode);
      cellsByBarcode.set(barcode, productCells);
      rows.push([formatLocalTime(scannedAt), ...productCells]);
    }
  });
  return formatCsv(rows, regionTag);
}

/** One row per item, so a product with several dates has several rows. */
export function formatInventoryCsv(data: UserData, regionTag: string | undefined): string {
  const rows = groupInventory(data.inventory).flatMap((group) =>
    group.items.map((item) => [
      getItemName(group, selectProduct(data, group.barcode), getLanguage()),
      group.barcode && formatBarcode(group.barcode),
      item.quantity,
      getUnitName(group.unit, i18n.t),
      group.threshold,
      item.expiryDate,
      item.warrantyEndDate,
      item.reminderLeadDays,
      item.notes,
    ]),
  );
  return formatCsv([INVENTORY_COLUMNS.map((column) => i18n.t(`backup.columns.${column}`)), ...rows], regionTag);
}

/** One event per warranty that ends on or after `today`; `undefined` when there is none. */
export function formatWarrantyCalendar(data: UserData, today: CalendarDate, now: Date): string | undefined {
  const events = data.inventory.flatMap((item): AllDayEvent[] => {
    if (!item.warrantyEndDate || item.warrantyEndDate < today) return [];
    const name = getItemName(item, selectProduct(data, item.barcode), getLanguage());
    return [
      {
        id: `shelfpeek-warranty-${item.id}`,
        date: item.warrantyEndDate,
        title: i18n.t('backup.warrantyEvent', { name }),
        description: item.notes,
        alarmLeadDays: [...new Set([item.reminderLeadDays, 0])],
      },
    ];
  });
  return events.length > 0 ? formatCalendar(events, now) : undefined;
}
