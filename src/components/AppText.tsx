import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import type { Tone } from '../theme/palette';
import { TypographyContext, type TextVariant } from '../theme/typography';

export type TextColor = Tone | 'default' | 'secondary' | 'onFill';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Marks the text as a heading: 1 for a screen title, 2 for a section. */
  headingLevel?: 1 | 2;
}

export function AppText({
  variant = 'body',
  color = 'default',
  headingLevel,
  style,
  ...textProps
}: Props): ReactElement {
  const typography = useContext(TypographyContext);
  const colorStyles = useTextColorStyles();
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return <Text {...headingProps} {...textProps} style={[typography[variant], colorStyles[color], style]} />;
}

export const useTextColorStyles = defineStyles((palette) => ({
  default: { color: palette.textPrimary },
  secondary: { color: palette.textSecondary },
  onFill: { color: palette.textOnFill },
  primary: { color: palette.primary.text },
  success: { color: palette.success.text },
  warning: { color: palette.warning.text },
  danger: { color: palette.danger.text },
  neutral: { color: palette.neutral.text },
}));
