import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { usePalette } from '../theme/PaletteContext';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { ChoiceProps } from './SegmentedChoice';

export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View style={[fieldStyles.control, styles.container]}>
        <Picker<Value>
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={palette.textPrimary}
          itemStyle={[fieldStyles.text, styles.wheel]}
          style={[fieldStyles.text, styles.picker]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { justifyContent: 'center', overflow: 'hidden', paddingHorizontal: Platform.OS === 'web' ? 10 : 0 },
  picker:
    Platform.OS === 'web'
      ? { minHeight: 48, borderWidth: 0, backgroundColor: palette.background, fontFamily: 'System' }
      : {},
  // iOS draws a wheel whose height is the height of its item style.
  wheel: { height: 120 },
}));
