import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTextColorStyles, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'default' }: Props): ReactElement {
  const colorStyles = useTextColorStyles();
  return <Ionicons aria-hidden name={name} size={size} style={colorStyles[color]} />;
}
