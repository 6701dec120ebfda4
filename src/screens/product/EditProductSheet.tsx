import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { useProduct } from '../../hooks/useProduct';
import { editProduct } from '../../store/products/productThunks';
import { selectSuggestedName } from '../../store/suggestions/selectSuggestedName';
import { PRODUCT_TYPES, type ProductType } from '../../types/product';
import { getProductName, getProductType } from '../../utils/productFields';
import { productNameSchema } from '../../utils/productName';

interface Props {
  barcode: string;
  onClose: () => void;
}

export function EditProductSheet({ barcode, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const product = useProduct(barcode);
  const currentName = getProductName(product, useLanguage());
  const suggestedName = useAppSelector((state) => selectSuggestedName(state, barcode));
  // A lookup that resolves while the sheet is open must not replace the text in the field.
  const [initialName] = useState(currentName ?? suggestedName ?? '');
  const [name, setName] = useState(initialName);
  // Stays undefined until the user picks a type, so that naming a pending cosmetic does not fix its type as food.
  const [userType, setUserType] = useState<ProductType | undefined>(product?.userType);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parsedName = productNameSchema.safeParse(name);
  // An untouched name from the database is not an override: it keeps its translations and may exceed the limit.
  const keepsFetchedName = product?.userName === undefined && name === currentName;
  const isTooLong = !keepsFetchedName && parsedName.error?.issues[0]?.code === 'too_big';
  const isErrorVisible = isTooLong || (isSubmitted && !keepsFetchedName && !parsedName.success);
  const errorValues = { maxLength: MAX_NAME_LENGTH, length: name.trim().length };

  function saveProduct(): void {
    setIsSubmitted(true);
    const userName = keepsFetchedName ? '' : parsedName.data;
    if (userName !== undefined) void dispatch(editProduct({ barcode, name: userName, type: userType })).then(onClose);
  }

  return (
    <Sheet
      title={t('product.edit.title')}
      onClose={onClose}
      hasUnsavedChanges={name !== initialName || userType !== product?.userType}
    >
      <TextField
        label={t('product.edit.name')}
        defaultValue={initialName}
        onChangeText={setName}
        onSubmitEditing={saveProduct}
        enterKeyHint="done"
        hint={t(name === suggestedName ? 'product.suggestedName.message' : 'product.edit.hint')}
        error={isErrorVisible ? t(`product.edit.errors.${isTooLong ? 'tooLong' : 'empty'}`, errorValues) : undefined}
      />
      <PickerField
        label={t('product.edit.type')}
        options={PRODUCT_TYPES.map((value) => ({ value, label: t(`common.productType.${value}`) }))}
        value={userType ?? (product ? getProductType(product) : 'food')}
        onChange={setUserType}
      />
      <Button label={t('common.save')} onPress={saveProduct} />
    </Sheet>
  );
}
