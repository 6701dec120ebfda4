import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { renameProduct } from '../../store/products/productThunks';
import { selectSuggestedName } from '../../store/suggestions/selectSuggestedName';

interface Props {
  barcode: string;
}

/** Offers the name that the user gave another pack of the same weighed item. */
export function SuggestedNameChip({ barcode }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectSuggestedName(state, barcode));
  if (name === undefined) return null;
  return (
    <Chip
      icon="pricetag-outline"
      label={t('product.suggestedName.use', { name })}
      onPress={() => void dispatch(renameProduct(barcode, name))}
    />
  );
}
