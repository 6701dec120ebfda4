import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { rejectFetchedData } from '../../store/products/productThunks';
import type { Product } from '../../types/product';
import { hasInStoreRecord } from '../../utils/productFields';

interface Props {
  product: Product;
}

export function InStoreNotice({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasInStoreRecord(product)) return null;

  function rejectProduct(): void {
    setIsConfirming(false);
    void dispatch(rejectFetchedData(product.barcode));
  }

  return (
    <Banner tone="warning" icon="storefront-outline" message={t('product.inStore.message')}>
      <WrapRow>
        <Button
          isCompact
          variant="secondary"
          label={t('product.inStore.reject')}
          onPress={() => setIsConfirming(true)}
        />
      </WrapRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('product.inStore.confirmTitle')}
          message={t('product.inStore.confirmMessage')}
          confirmLabel={t('product.inStore.confirm')}
          onConfirm={rejectProduct}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
