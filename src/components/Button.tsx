import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'success' | 'secondary' | 'destructive' | 'text';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Must start with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onFill',
  success: 'onFill',
  secondary: 'default',
  destructive: 'danger',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact ? styles.compact : styles.regular, styles[variant], style]}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'heading'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: RADII.round,
  },
  regular: { minHeight: 50, gap: 8, paddingHorizontal: 20 },
  compact: { gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.primary.fill },
  success: { backgroundColor: palette.success.fill },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.neutral.outline },
  destructive: { backgroundColor: palette.danger.tint, borderWidth: 1, borderColor: palette.danger.outline },
  text: {},
}));
