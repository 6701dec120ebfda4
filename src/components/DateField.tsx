import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import { useToday } from '../hooks/useToday';
import { getFormatters } from '../i18n/formatters';
import { usePalette } from '../theme/PaletteContext';
import { toCalendarDate, toLocalDate } from '../utils/calendarDate';
import { AppText } from './AppText';
import { Button } from './Button';
import { DateFieldFrame, type DateFieldProps } from './DateFieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A clearable calendar date: a dialog on Android, and wheels below the field on iOS. */
export function DateField({ label, hint, error, value, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = value ? getFormatters(language).formatDate(value) : t('inventory.date.choose');
  // Both pickers work in the device's time zone and keep the time of day of `value`.
  const pickerProps = {
    mode: 'date' as const,
    value: toLocalDate(value ?? today),
    onValueChange: (_event: unknown, instant: Date) => onChange(toCalendarDate(instant)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  function closePicker(date: DateFieldProps['value']): void {
    setIsExpanded(false);
    onChange(date);
  }

  return (
    <>
      <DateFieldFrame
        label={label}
        hint={hint}
        error={error}
        onClear={value ? () => closePicker(undefined) : undefined}
      >
        <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.value}>
          <Icon name="calendar-outline" size={18} color="secondary" />
          <AppText color={value ? 'default' : 'secondary'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
      </DateFieldFrame>
      {isExpanded && (
        <>
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={language}
            themeVariant={palette.scheme}
            style={styles.wheels}
          />
          {/* iOS reports changes only, so the date that the wheels start on needs a button. */}
          <Button isCompact variant="secondary" label={t('common.done')} onPress={() => closePicker(value ?? today)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  text: { flexShrink: 1 },
  wheels: { alignSelf: 'center' },
});
