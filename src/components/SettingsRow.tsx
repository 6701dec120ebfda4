import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  /** Selects the trailing indicator: a chevron, a switch, a radio button or a checkbox. */
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A card row whose whole area is one control. */
export function SettingsRow({
  label,
  onPress,
  icon,
  description,
  role = 'button',
  isChecked,
  isDestructive,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const checkedColor = isChecked ? 'success' : 'secondary';
  const indicators: Record<typeof role, ReactNode> = {
    button: <Icon name="chevron-forward" size={18} color="secondary" />,
    radio: <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={checkedColor} />,
    checkbox: <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={24} color={checkedColor} />,
    switch: (
      <View style={[styles.switchTrack, isChecked && styles.switchTrackChecked]}>
        <View style={styles.switchThumb} />
      </View>
    ),
  };
  return (
    <Touchable
      role={role}
      aria-label={description === undefined ? label : `${label}, ${description}`}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} size={36} />}
      <View style={styles.text}>
        <AppText variant="heading" color={isDestructive ? 'danger' : 'default'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {indicators[role]}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  text: { flex: 1, gap: 2 },
  switchTrack: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    backgroundColor: palette.neutral.outline,
    borderRadius: RADII.round,
  },
  switchTrackChecked: { alignItems: 'flex-end', backgroundColor: palette.success.fill },
  switchThumb: {
    width: 22,
    height: 22,
    backgroundColor: '#ffffff',
    borderRadius: RADII.round,
    boxShadow: '0 1px 3px rgba(12,6,26,0.45)',
  },
}));
