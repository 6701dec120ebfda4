import type { ReactElement } from 'react';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import type { TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'outlined' | 'primary' | 'selected' | 'plain';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
}

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  outlined: 'default',
  primary: 'onFill',
  selected: 'onFill',
  plain: 'secondary',
};

export function IconButton({ icon, accessibilityLabel, onPress, variant = 'outlined' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={variant === 'plain' ? 20 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  primary: { backgroundColor: palette.primary.fill },
  selected: { backgroundColor: palette.success.fill },
  plain: {},
}));
