import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action and has no state. */
  isSelected?: boolean;
  icon?: IconName;
  /** Must contain `label`. */
  accessibilityLabel?: string;
}

// ARIA does not allow aria-selected on a button, and React Native has no aria-pressed.
const SELECTED_ATTRIBUTE = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

export function Chip({ label, onPress, isSelected, icon, accessibilityLabel = label }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'success' : 'default';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      {...{ [SELECTED_ATTRIBUTE]: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
  },
  selected: { backgroundColor: palette.success.tint, borderColor: palette.success.outline },
  label: { flexShrink: 1 },
}));
