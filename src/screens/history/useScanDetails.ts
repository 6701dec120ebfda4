import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import { describeAlert } from '../../i18n/describeAlert';
import { describeScore } from '../../i18n/describeScore';
import { getFormatters } from '../../i18n/formatters';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import type { AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { ScanEntry } from '../../types/scanEntry';
import type { ScoreSummary } from '../../types/score';
import { formatBarcode } from '../../utils/barcode';
import { getProductName, hasInStoreRecord } from '../../utils/productFields';

export type ScanStatus = 'loading' | 'pending' | 'notFound' | 'userEntry';

export interface ScanDetails {
  product: Product | undefined;
  /** The product's name, or its barcode when it has none. */
  name: string;
  date: string;
  status: ScanStatus | undefined;
  score: ScoreSummary;
  alerts: AlertResult | undefined;
  accessibilityLabel: string;
}

function getScanStatus(product: Product | undefined, isLookupInFlight: boolean): ScanStatus | undefined {
  if (product?.userLabel || product?.isFetchedDataRejected) return 'userEntry';
  if (product?.status === 'pending') return isLookupInFlight ? 'loading' : 'pending';
  return product?.status === 'notFound' ? 'notFound' : undefined;
}

/** Everything that a row displays for `entry`, under the current profile, alerts and language. */
export function useScanDetails({ barcode, scannedAt }: ScanEntry): ScanDetails {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(barcode);
  const score = useAppSelector((state) => computeScore(product, state.settings.profile));
  const alerts = useAppSelector((state) => checkAlerts(product, state.settings, language));
  const status = useAppSelector((state) => getScanStatus(product, state.lookups[barcode]?.phase === 'loading'));
  const name = getProductName(product, language) ?? formatBarcode(barcode);
  const date = getFormatters(language).formatDateTime(scannedAt);
  const labelParts = [
    name,
    product?.brand,
    describeScore(score, t),
    describeAlert(alerts, t),
    status && t(`history.status.${status}`),
    date,
    hasInStoreRecord(product) && t('product.inStore.rowNote'),
  ];
  return { product, name, date, status, score, alerts, accessibilityLabel: labelParts.filter(Boolean).join('. ') };
}
