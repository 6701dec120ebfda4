import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ProductImage } from '../../components/ProductImage';
import { ScoreBadge } from '../../components/ScoreBadge';
import { getProductType } from '../../utils/productFields';
import type { ScanDetails, ScanStatus } from './useScanDetails';
import { useTextWidth } from './useTextWidth';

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

const CONTROL_WIDTH = 40;
const MIN_WIDTH_FOR_FULL_SIZE = 345;
const MIN_WIDTH_FOR_THUMBNAIL = 300;
const MIN_WIDTH_FOR_COLUMNS = 220;

export function ScanSummary({ details, hasAdjacentControl }: Props): ReactElement {
  const { t } = useTranslation();
  const { product, name, date, status, score, alerts } = details;
  const width = useTextWidth() - (hasAdjacentControl ? CONTROL_WIDTH : 0);
  const isCompact = width < MIN_WIDTH_FOR_FULL_SIZE;
  const hasColumns = width >= MIN_WIDTH_FOR_COLUMNS;
  return (
    <View style={styles.summary}>
      <View style={[hasColumns ? styles.columns : styles.stack, isCompact && styles.compact]}>
        {width >= MIN_WIDTH_FOR_THUMBNAIL && (
          <ProductImage
            url={product?.thumbnailUrl ?? product?.imageUrl}
            type={product ? getProductType(product) : 'food'}
            size={isCompact ? 40 : 52}
          />
        )}
        <View style={[styles.text, hasColumns && styles.textColumn]}>
          <AppText variant="heading" numberOfLines={hasColumns ? 2 : 4}>
            {name}
          </AppText>
          {product?.brand !== undefined && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {product.brand}
            </AppText>
          )}
          {status && (
            <View style={styles.status}>
              <Icon name={STATUS_ICONS[status]} size={14} color={status === 'pending' ? 'warning' : 'secondary'} />
              <AppText
                variant="caption"
                color={status === 'pending' ? 'warning' : 'secondary'}
                style={styles.statusText}
              >
                {t(`history.status.${status}`)}
              </AppText>
            </View>
          )}
          <AppText variant="metadata" color="secondary">
            {date}
          </AppText>
        </View>
        <ScoreBadge summary={score} />
      </View>
      <AlertMark result={alerts} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 8 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { alignItems: 'flex-start' },
  compact: { gap: 8 },
  text: { maxWidth: '100%', gap: 1 },
  textColumn: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
});
