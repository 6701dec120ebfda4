import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { INPUT_FONT_SIZE } from '../theme/fontScale';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        keyboardAppearance={palette.scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.input,
  },
  focused: { borderColor: palette.success.text },
  input: {
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 8,
    borderRadius: RADII.input,
    fontSize: INPUT_FONT_SIZE,
    color: palette.textPrimary,
  },
}));
