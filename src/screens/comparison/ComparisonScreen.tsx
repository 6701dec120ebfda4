import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProductImage } from '../../components/ProductImage';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import type { TabScreenProps } from '../../navigation/routes';
import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/metrics';
import { getProductName, getProductType } from '../../utils/productFields';
import { AllergenComparison } from './AllergenComparison';
import { ComparisonRow } from './ComparisonRow';
import { NutritionComparison } from './NutritionComparison';
import { ScoreComparison } from './ScoreComparison';

/** Narrower than the usual gutter, so that three columns fit 320 points. */
const GUTTER = 12;
const STICKY_NAMES_INDICES = [1];

export function ComparisonScreen({ navigation, route }: TabScreenProps<'Comparison'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const settings = useAppSelector((state) => state.settings);
  const [first, second, third] = route.params.barcodes;
  const products = [useProduct(first), useProduct(second), useProduct(third)].filter(
    (product) => product !== undefined,
  );

  return (
    <Screen title={t('compare.title')} onBack={navigation.goBack}>
      <ScrollView tabIndex={0} stickyHeaderIndices={STICKY_NAMES_INDICES}>
        <View style={styles.header}>
          <ComparisonRow
            products={products}
            renderCell={(product) => (
              <ProductImage url={product.thumbnailUrl ?? product.imageUrl} type={getProductType(product)} size={56} />
            )}
          />
        </View>
        <View style={[styles.header, styles.names]}>
          <ComparisonRow
            products={products}
            renderCell={(product) => (
              <Touchable
                onPress={() => navigation.push('ProductDetail', { barcode: product.barcode })}
                style={styles.name}
              >
                <AppText variant="label" color="primary" numberOfLines={3} style={styles.centered}>
                  {getProductName(product, language) ?? t('common.unnamedProduct')}
                </AppText>
                {product.brand !== undefined && (
                  <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.centered}>
                    {product.brand}
                  </AppText>
                )}
              </Touchable>
            )}
          />
        </View>
        <View style={[styles.content, { paddingBottom: SPACING.gutter + bottomInset }]}>
          <ScoreComparison products={products} settings={settings} />
          <AllergenComparison products={products} />
          {products.some((product) => getProductType(product) === 'food') && (
            <NutritionComparison products={products} />
          )}
          <AppText variant="caption" color="secondary" style={styles.centered}>
            {t('product.source.regionNote')} {t('product.disclaimer')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { paddingHorizontal: GUTTER + SPACING.cardPadding, backgroundColor: palette.background },
  names: { paddingVertical: 6 },
  name: { alignSelf: 'stretch' },
  content: { gap: SPACING.cardGap, paddingHorizontal: GUTTER },
  centered: { textAlign: 'center' },
}));
