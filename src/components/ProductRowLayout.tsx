import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextWidth } from '../theme/fontScale';
import type { Product } from '../types/product';
import type { ScoreSummary } from '../types/score';
import { getProductType, hasInStoreRecord } from '../utils/productFields';
import { AppText } from './AppText';
import { ProductImage } from './ProductImage';
import { ScoreBadge } from './ScoreBadge';

interface Props {
  product: Product | undefined;
  name: string;
  score: ScoreSummary | undefined;
  /** True when a checkbox or a button shares the row. */
  hasAdjacentControl?: boolean;
  /** The lines below the name. */
  children: ReactNode;
}

const CONTROL_WIDTH = 50;
const MIN_WIDTH_FOR_FULL_SIZE = 360;
const MIN_WIDTH_FOR_THUMBNAIL = 325;
const MIN_WIDTH_FOR_COLUMNS = 220;

/** A thumbnail, a name and a score badge. As text grows, the thumbnail is dropped and then the badge moves below. */
export function ProductRowLayout({ product, name, score, hasAdjacentControl, children }: Props): ReactElement {
  const { t } = useTranslation();
  const width = useTextWidth() - (hasAdjacentControl ? CONTROL_WIDTH : 0);
  const isCompact = width < MIN_WIDTH_FOR_FULL_SIZE;
  const hasColumns = width >= MIN_WIDTH_FOR_COLUMNS;
  return (
    <View style={[hasColumns ? styles.columns : styles.stack, isCompact && styles.compact]}>
      {width >= MIN_WIDTH_FOR_THUMBNAIL && (
        <ProductImage
          url={product?.thumbnailUrl ?? product?.imageUrl}
          type={product ? getProductType(product) : 'general'}
          size={isCompact ? 40 : 52}
        />
      )}
      <View style={[styles.text, hasColumns && styles.textColumn]}>
        <AppText variant="heading" numberOfLines={isCompact ? 4 : 2}>
          {name}
        </AppText>
        {children}
        {hasInStoreRecord(product) && (
          <AppText variant="caption" color="warning">
            {t('product.inStore.rowNote')}
          </AppText>
        )}
      </View>
      {score && <ScoreBadge summary={score} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { alignItems: 'flex-start' },
  compact: { gap: 8 },
  text: { maxWidth: '100%', gap: 1 },
  textColumn: { flex: 1 },
});
