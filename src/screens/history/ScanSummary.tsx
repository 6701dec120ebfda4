import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ProductRowLayout } from '../../components/ProductRowLayout';
import type { ScanDetails, ScanStatus } from './useScanDetails';

interface Props {
  details: ScanDetails;
  /** True when a checkbox or a delete button shares the row. */
  hasAdjacentControl: boolean;
}

const STATUS_ICONS: Record<ScanStatus, IconName> = {
  loading: 'sync-outline',
  pending: 'time-outline',
  notFound: 'help-circle-outline',
  userEntry: 'create-outline',
};

export function ScanSummary({ details, hasAdjacentControl }: Props): ReactElement {
  const { t } = useTranslation();
  const { product, name, date, status, score, alerts } = details;
  return (
    <View style={styles.summary}>
      <ProductRowLayout product={product} name={name} score={score} hasAdjacentControl={hasAdjacentControl}>
        {product?.brand !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {product.brand}
          </AppText>
        )}
        {status && (
          <View style={styles.status}>
            <Icon name={STATUS_ICONS[status]} size={14} color={status === 'pending' ? 'warning' : 'secondary'} />
            <AppText variant="caption" color={status === 'pending' ? 'warning' : 'secondary'} style={styles.statusText}>
              {t(`history.status.${status}`)}
            </AppText>
          </View>
        )}
        <AppText variant="metadata" color="secondary">
          {date}
        </AppText>
      </ProductRowLayout>
      <AlertMark result={alerts} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 8 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
});
