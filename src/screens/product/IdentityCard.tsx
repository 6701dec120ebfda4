import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProductImage } from '../../components/ProductImage';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { useTextWidth } from '../../theme/fontScale';
import type { Product } from '../../types/product';
import { getProductName, getProductType } from '../../utils/productFields';

interface Props {
  product: Product;
}

/** A longer name is set in the smaller size, so that the score stays on screen. */
const MAX_TITLE_LENGTH = 40;
const MIN_WIDTH_FOR_COLUMNS = 250;

export function IdentityCard({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const name = getProductName(product, useLanguage()) ?? t('common.unnamedProduct');
  const type = getProductType(product);
  const hasColumns = useTextWidth() >= MIN_WIDTH_FOR_COLUMNS;
  return (
    <Card style={hasColumns && styles.columns}>
      <ProductImage url={product.imageUrl ?? product.thumbnailUrl} type={type} size={80} />
      <View style={[styles.text, hasColumns && styles.textColumn]}>
        <AppText
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          headingLevel={2}
          numberOfLines={4}
          style={styles.line}
        >
          {name}
        </AppText>
        {product.brand !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.line}>
            {product.brand}
          </AppText>
        )}
        <WrapRow style={styles.tags}>
          <Tag label={t(`common.productType.${type}`)} />
          {product.userLabel && <Tag tone="primary" icon="create-outline" label={t('product.ownEntry.tag')} />}
        </WrapRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  text: { gap: 2 },
  textColumn: { flex: 1 },
  // Keeps a right-to-left name beside the image.
  line: { textAlign: 'left' },
  tags: { marginTop: 4 },
});
