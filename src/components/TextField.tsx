import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/PaletteContext';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

type Props = FieldFrameProps & TextInputProps;

export function TextField({ label, hint, error, style, ...inputProps }: Props): ReactElement {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // BottomSheetTextInput lifts the sheet above the keyboard, and throws on blur in browsers.
  const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={error !== undefined}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.textSecondary}
        {...inputProps}
        style={[
          fieldStyles.control,
          fieldStyles.text,
          inputProps.multiline && styles.multiline,
          error !== undefined && fieldStyles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 110, maxHeight: 220, paddingVertical: 12, textAlignVertical: 'top' },
});
