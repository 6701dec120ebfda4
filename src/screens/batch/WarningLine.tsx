import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeAlert } from '../../i18n/describeAlert';
import { useBatchProduct } from './useBatchProduct';

interface Props {
  barcode: string;
  shouldAnnounce?: boolean;
  numberOfLines?: number;
}

/** Names a product that has a warning, and the cause. */
export function WarningLine({ barcode, shouldAnnounce, numberOfLines }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, alerts } = useBatchProduct(barcode);
  const cause = alerts?.matches.length ? describeAlert(alerts, t) : t('common.level.caution');
  const text = t('scan.batch.warning', { name, cause });
  useAnnouncement(shouldAnnounce ? text : undefined, { isUrgent: true });
  return (
    <AppText variant="caption" numberOfLines={numberOfLines}>
      {text}
    </AppText>
  );
}
