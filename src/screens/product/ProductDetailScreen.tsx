import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '../../components/AlertBanner';
import { Chip } from '../../components/Chip';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import type { TabScreenProps } from '../../navigation/routes';
import { checkAlerts } from '../../scoring/allergens/checkAlerts';
import { computeScore } from '../../scoring/computeScore';
import { resumePendingLookup } from '../../store/lookup/resumePendingLookup';
import { BarcodeChip } from './BarcodeChip';
import { describeLookup } from './describeLookup';
import { EditProductSheet } from './EditProductSheet';
import { IdentityCard } from './IdentityCard';
import { InStoreNotice } from './InStoreNotice';
import { LookupStatus } from './LookupStatus';
import { ManualDetailsCard } from './ManualDetailsCard';
import { ProductSections } from './ProductSections';
import { ScanAnnouncer } from './ScanAnnouncer';
import { ScoreCard } from './ScoreCard';
import { SuggestedNameNotice } from './SuggestedNameNotice';

export function ProductDetailScreen({ navigation, route }: TabScreenProps<'ProductDetail'>): ReactElement {
  const { barcode, expiryDate, isNewScan } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const product = useProduct(barcode);
  const progress = useAppSelector((state) => state.lookups[barcode]);
  const result = useAppSelector((state) => computeScore(product, state.settings.profile));
  const alert = useAppSelector((state) => checkAlerts(product, state.settings, language));
  const [isEditing, setIsEditing] = useState(false);

  const notice = describeLookup(product, progress, t);
  const hasDetails = product && (product.status === 'found' || Boolean(product.userName ?? product.userLabel));
  const isLoading = !hasDetails && notice?.kind === 'loading';
  // The cards below the score render in a second, interruptible pass.
  const deferredProduct = useDeferredValue(isLoading ? null : product, null);

  useEffect(() => {
    if (!isNewScan) void dispatch(resumePendingLookup(barcode));
  }, [barcode, dispatch, isNewScan]);

  const openLabelForm = useCallback(() => navigation.navigate('TypedLabel', { barcode }), [navigation, barcode]);
  const openItemForm = useCallback(
    () => navigation.navigate('InventoryItem', { barcode, expiryDate }),
    [navigation, barcode, expiryDate],
  );
  const openProduct = useCallback(
    (otherBarcode: string) => navigation.push('ProductDetail', { barcode: otherBarcode }),
    [navigation],
  );
  const openComparison = useCallback((barcodes: string[]) => navigation.push('Comparison', { barcodes }), [navigation]);

  return (
    <ScrollScreen title={t('product.title')} onBack={navigation.goBack}>
      <View style={styles.barcodeRow}>
        <BarcodeChip barcode={barcode} />
        {hasDetails && (
          <Chip icon="create-outline" label={t('product.edit.action')} onPress={() => setIsEditing(true)} />
        )}
        {isNewScan && <ScanAnnouncer product={product} result={result} alert={alert} notice={notice} />}
      </View>
      {hasDetails && <IdentityCard product={product} />}
      {notice && <LookupStatus notice={notice} isCompact={Boolean(hasDetails)} barcode={barcode} />}
      {product && !isLoading && (
        <>
          <InStoreNotice product={product} />
          <SuggestedNameNotice product={product} />
          <AlertBanner result={alert} />
          {hasDetails ? (
            <ScoreCard
              product={product}
              result={result}
              onExplain={() => navigation.navigate('Explanation', { barcode })}
              onTypeLabel={openLabelForm}
            />
          ) : (
            <ManualDetailsCard onName={() => setIsEditing(true)} onTypeLabel={openLabelForm} />
          )}
        </>
      )}
      {deferredProduct && (
        <ProductSections
          product={deferredProduct}
          onAddToInventory={openItemForm}
          onTypeLabel={openLabelForm}
          onOpenProduct={openProduct}
          onCompare={openComparison}
        />
      )}
      {isEditing && <EditProductSheet barcode={barcode} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the part of each chip's touch target that is not drawn.
  barcodeRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: -6 },
});
