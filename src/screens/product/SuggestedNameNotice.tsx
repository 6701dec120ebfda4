import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { renameProduct } from '../../store/products/productThunks';
import { selectSuggestedName } from '../../store/suggestions/selectSuggestedName';
import type { Product } from '../../types/product';

interface Props {
  product: Product;
}

export function SuggestedNameNotice({ product: { barcode } }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectSuggestedName(state, barcode));
  if (name === undefined) return null;
  return (
    <Banner tone="neutral" icon="scale-outline" message={t('product.suggestedName.message')}>
      <WrapRow>
        <Button
          isCompact
          variant="success"
          label={t('product.suggestedName.use', { name })}
          onPress={() => void dispatch(renameProduct(barcode, name))}
        />
      </WrapRow>
    </Banner>
  );
}
