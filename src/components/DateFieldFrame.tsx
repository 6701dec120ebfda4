import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../types/fields';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate | undefined;
  /** Receives a valid date, or `undefined` when the field is cleared. */
  onChange: (value: CalendarDate | undefined) => void;
  /** Called instead of `onChange` while a browser's field holds a partial or out-of-range date. */
  onInvalidInput?: () => void;
}

interface Props extends FieldFrameProps {
  /** Omit while the field is empty. */
  onClear?: () => void;
  children: ReactNode;
}

/** The label, outline and clear button around each platform's date control. */
export function DateFieldFrame({ label, hint, error, onClear, children }: Props): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[fieldStyles.control, styles.control, error !== undefined && fieldStyles.invalid]}>
        {children}
        {onClear && (
          <IconButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel={t('inventory.date.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
});
