import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { FieldFrame } from '../../components/FieldFrame';
import { PickerField } from '../../components/PickerField';
import { QuickDateChoices } from '../../components/QuickDateChoices';
import { TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useToday';
import { describeCountdown, getUnitName } from '../../i18n/inventoryText';
import { SPACING } from '../../theme/metrics';
import { UNITS } from '../../types/inventoryItem';
import type { CountdownKind } from '../../utils/countdown';
import { INVALID_DATE_INPUT, type ItemFormField, type ItemFormValues } from '../../utils/itemForm';

interface Props {
  values: ItemFormValues;
  /** Offered beside `UNITS`, since a restored item can have any unit. */
  initialUnit: string;
  /** True while adding to existing stock, which is already counted in `initialUnit`. */
  isUnitFixed: boolean;
  hasProduct: boolean;
  getErrorText: (field: ItemFormField) => string | undefined;
  onChange: (field: ItemFormField, value: string) => void;
}

export function ItemFields({
  values,
  initialUnit,
  isUnitFixed,
  hasProduct,
  getErrorText,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  function getTextProps(field: ItemFormField): ComponentProps<typeof TextField> {
    return {
      label: t(`inventory.fields.${field}`),
      value: values[field],
      error: getErrorText(field),
      onChangeText: (text) => onChange(field, text),
    };
  }

  function renderDateField(field: 'expiryDate' | 'warrantyEndDate', kind: CountdownKind): ReactElement {
    const date = values[field] === INVALID_DATE_INPUT ? undefined : values[field] || undefined;
    return (
      <View style={styles.date}>
        <DateField
          label={t(`inventory.fields.${field}`)}
          hint={date && describeCountdown(kind, date, today, t)}
          error={getErrorText(field)}
          value={date}
          onChange={(value) => onChange(field, value ?? '')}
          onInvalidInput={() => onChange(field, INVALID_DATE_INPUT)}
        />
        <QuickDateChoices kind={kind} today={today} value={date} onChange={(value) => onChange(field, value)} />
      </View>
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <TextField
          {...getTextProps('name')}
          hint={hasProduct && values.name.trim() === '' ? t('inventory.form.nameHint') : undefined}
        />
        <View style={styles.row}>
          <View style={styles.column}>
            <TextField {...getTextProps('quantity')} inputMode="numeric" />
          </View>
          <View style={styles.column}>
            {isUnitFixed ? (
              <FieldFrame label={t('inventory.fields.unit')}>
                <View style={styles.fixedUnit}>
                  <AppText>{getUnitName(initialUnit, t)}</AppText>
                </View>
              </FieldFrame>
            ) : (
              <PickerField
                label={t('inventory.fields.unit')}
                options={[...new Set([...UNITS, initialUnit])].map((unit) => ({
                  value: unit,
                  label: getUnitName(unit, t),
                }))}
                value={values.unit}
                onChange={(unit) => onChange('unit', unit)}
              />
            )}
          </View>
        </View>
        {renderDateField('expiryDate', 'expiry')}
      </Card>
      <Card style={styles.card}>
        <TextField
          {...getTextProps('lowStockThreshold')}
          hint={t('inventory.form.thresholdHint')}
          placeholder={t('inventory.form.optional')}
          inputMode="numeric"
        />
        {renderDateField('warrantyEndDate', 'warranty')}
        <TextField {...getTextProps('reminderLeadDays')} hint={t('inventory.form.leadDaysHint')} inputMode="numeric" />
        <TextField {...getTextProps('notes')} placeholder={t('inventory.form.optional')} multiline />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.rowGap },
  column: { flexGrow: 1, flexBasis: 130 },
  fixedUnit: { minHeight: 50, justifyContent: 'center' },
  date: { gap: 4 },
});
