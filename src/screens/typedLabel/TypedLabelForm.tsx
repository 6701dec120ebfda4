import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedChoice } from '../../components/SegmentedChoice';
import { TextField } from '../../components/TextField';
import { MAX_TYPED_INGREDIENTS_LENGTH } from '../../config/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { formatNutriment } from '../../i18n/formatNutriment';
import { getFormatters } from '../../i18n/formatters';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { getNutritionBasis } from '../../scoring/nutritionThresholds';
import { editProduct, saveUserLabel } from '../../store/products/productThunks';
import { NUTRIMENT_KEYS, PRODUCT_TYPES, type NutrimentKey, type Product } from '../../types/product';
import { getProductType } from '../../utils/productFields';
import {
  createLabelFormValues,
  getNutrimentUnit,
  MAX_AMOUNTS,
  parseLabelForm,
  type LabelErrors,
  type LabelFormValues,
} from '../../utils/typedLabel/labelForm';

interface Props {
  product: Product;
  onBack: () => void;
}

const NUTRITION_BASES = ['100g', '100ml'] as const;

export function TypedLabelForm({ product, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { formatNumber } = getFormatters(language);
  const example = formatNumber(1.5);
  const [initialValues] = useState(() =>
    createLabelFormValues(product.userLabel, getNutritionBasis(product), example.charAt(1)),
  );
  const [values, setValues] = useState(initialValues);
  const [initialType] = useState(getProductType(product));
  const [type, setType] = useState(initialType);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const { discardDialog, closeForm } = useDiscardGuard(type !== initialType || !shallowEqual(values, initialValues));

  const parsedForm = parseLabelForm(values);
  const isValid = parsedForm.kind === 'valid' && (parsedForm.label ?? product.userLabel) !== undefined;
  const formError =
    isSubmitted && !isValid
      ? t(`product.label.${parsedForm.kind === 'valid' ? 'emptyForm' : 'invalidForm'}`)
      : undefined;
  useAnnouncement(formError);

  function changeValues(changes: Partial<LabelFormValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function getFieldError(field: keyof LabelErrors): string | undefined {
    const error = isSubmitted && parsedForm.kind === 'invalid' ? parsedForm.errors[field] : undefined;
    if (!error) return undefined;
    return t(`product.label.errors.${error}`, {
      example,
      maxGrams: MAX_AMOUNTS.g,
      maxEnergy: MAX_AMOUNTS.kcal,
      maxLength: formatNumber(MAX_TYPED_INGREDIENTS_LENGTH),
      length: formatNumber(values.ingredientsText.trim().length),
    });
  }

  function getAmountHint(key: NutrimentKey): string | undefined {
    const fetchedValue = product.nutriments[key];
    if (fetchedValue === undefined) return undefined;
    return t('product.label.databaseValue', { amount: formatNutriment(key, fetchedValue, language) });
  }

  async function saveLabel(): Promise<void> {
    setIsSubmitted(true);
    if (!isValid) return;
    setIsSaving(true);
    const { barcode, userName = '' } = product;
    if (type !== initialType) await dispatch(editProduct({ barcode, name: userName, type }));
    await dispatch(saveUserLabel({ barcode, label: parsedForm.label }));
    closeForm();
  }

  const footer = (
    <>
      {formError !== undefined && (
        <AppText variant="caption" color="danger" role="alert" style={styles.formError}>
          {formError}
        </AppText>
      )}
      <Button label={t('common.save')} isDisabled={isSaving} onPress={() => void saveLabel()} />
    </>
  );

  return (
    <ScrollScreen title={t('product.label.title')} onBack={onBack} footer={footer}>
      <AppText color="secondary">{t('product.label.introduction')}</AppText>
      {(product.status !== 'found' || type !== initialType) && (
        <SegmentedChoice
          label={t('product.edit.type')}
          options={PRODUCT_TYPES.map((value) => ({ value, label: t(`product.label.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <Card>
        <TextField
          multiline
          autoCorrect={false}
          label={t('product.ingredients.title')}
          hint={t(product.ingredientsText ? 'product.label.secondListHint' : 'product.label.ingredientsHint')}
          error={getFieldError('ingredientsText')}
          value={values.ingredientsText}
          onChangeText={(ingredientsText) => changeValues({ ingredientsText })}
        />
      </Card>
      {(type === 'food' || NUTRIMENT_KEYS.some((key) => values[key] !== '')) && (
        <Card title={t('product.nutrition.title')}>
          <SegmentedChoice
            label={t('product.nutrition.title')}
            options={NUTRITION_BASES.map((value) => ({ value, label: t(`product.nutrition.basis.${value}`) }))}
            value={values.nutritionBasis}
            onChange={(nutritionBasis) => changeValues({ nutritionBasis })}
          />
          <AppText variant="caption" color="secondary">
            {t(product.isNutritionPrepared ? 'product.label.preparedHint' : 'product.label.nutritionHint')}
          </AppText>
          <View style={styles.amounts}>
            {NUTRIMENT_KEYS.map((key) => (
              <View key={key} style={[styles.amount, key === 'energyKcal' && styles.fullWidth]}>
                <TextField
                  inputMode="decimal"
                  label={t('product.label.amountField', {
                    nutrient: t(`product.nutrition.nutrients.${key}`),
                    unit: getNutrimentUnit(key),
                  })}
                  hint={getAmountHint(key)}
                  error={getFieldError(key)}
                  value={values[key]}
                  onChangeText={(text) => changeValues({ [key]: text })}
                />
              </View>
            ))}
          </View>
        </Card>
      )}
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  formError: { textAlign: 'center' },
});
