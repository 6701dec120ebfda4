import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import { describeAlert } from '../../i18n/describeAlert';
import { describeScore } from '../../i18n/describeScore';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { getFlaggingProfile } from '../../scoring/checkInventory';
import { computeScore } from '../../scoring/computeScore';
import { checkBatchProduct, selectPackName } from '../../store/batch/batchSelectors';
import type { AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { ScoreResult } from '../../types/score';

export interface BatchProduct {
  barcode: string;
  product: Product | undefined;
  /** Equal to `barcode` when the product has no name. */
  name: string;
  score: ScoreResult;
  alerts: AlertResult | undefined;
  hasWarning: boolean;
  /** Present when the lookup is unfinished or found nothing. */
  lookupText: string | undefined;
  /** Present when the active profile lowered the score. */
  profileText: string | undefined;
  /** The score and every mark, as sentences for a screen reader. */
  description: string;
}

export function useBatchProduct(barcode: string): BatchProduct {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(barcode);
  const settings = useAppSelector((state) => state.settings);
  const name = useAppSelector((state) => selectPackName(state, barcode, language));

  const status = product?.status ?? 'pending';
  const score = computeScore(product, settings.profile);
  const alertResult = checkAlerts(product, settings, language);
  // "No data" is premature during the lookup; `lookupText` marks the product instead.
  const alerts = status === 'pending' && alertResult?.status === 'noData' ? undefined : alertResult;
  const flaggingProfile = getFlaggingProfile(score);
  const lookupText = status === 'found' ? undefined : t(`scan.batch.${status}`);
  const profileText = flaggingProfile && t(`inventory.profileCaution.${flaggingProfile}`);
  const description = [describeAlert(alerts, t), lookupText, describeScore(score, t), profileText]
    .filter(Boolean)
    .join('. ');
  const hasWarning = checkBatchProduct(product, settings) === 'warning';
  return { barcode, product, name, score, alerts, hasWarning, lookupText, profileText, description };
}
