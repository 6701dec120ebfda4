import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DateField } from '../../components/DateField';
import { IconButton } from '../../components/IconButton';
import { QuickDateChoices } from '../../components/QuickDateChoices';
import { useLanguage } from '../../hooks/useLanguage';
import { getFormatters } from '../../i18n/formatters';
import type { CalendarDate } from '../../types/fields';

interface Props {
  today: CalendarDate;
  value: CalendarDate | undefined;
  onChange: (value: CalendarDate | undefined) => void;
}

/** The quick choices, and the date field on request. */
export function ExpiryChoices({ today, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFieldVisible, setIsFieldVisible] = useState(false);
  const { formatDate } = getFormatters(useLanguage());
  return (
    <>
      <AppText variant="label" color="secondary" style={styles.label}>
        {value ? t('scan.summary.expiresOn', { date: formatDate(value) }) : t('inventory.date.quickChoices.expiry')}
      </AppText>
      <QuickDateChoices kind="expiry" today={today} value={value} onChange={onChange}>
        {!isFieldVisible && (
          <IconButton
            icon="calendar-outline"
            variant="plain"
            accessibilityLabel={t('scan.summary.otherDate')}
            onPress={() => setIsFieldVisible(true)}
          />
        )}
      </QuickDateChoices>
      {isFieldVisible && <DateField label={t('inventory.fields.expiryDate')} value={value} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6 },
});
