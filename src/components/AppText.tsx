import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { defineStyles } from '../theme/defineStyles';
import { BROWSER_FONT_SCALE, MaxFontScaleContext } from '../theme/fontScale';
import type { Tone } from '../theme/palette';
import { TypographyContext, type TextVariant } from '../theme/typography';

export type TextColor = Tone | 'default' | 'secondary' | 'onFill';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Marks the text as a heading: 1 for a screen title, 2 for a section. */
  headingLevel?: 1 | 2;
}

function scaleForBrowser(
  { fontSize = 0, lineHeight = 0 }: TextStyle,
  maxScale: Props['maxFontSizeMultiplier'],
): TextStyle {
  const scale = Math.min(BROWSER_FONT_SCALE, maxScale ?? Infinity);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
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
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const maxScale = textProps.maxFontSizeMultiplier ?? inheritedMaxScale;
  const scaledStyle = BROWSER_FONT_SCALE !== 1 && scaleForBrowser(typography[variant], maxScale);
  return (
    <Text
      {...headingProps}
      {...textProps}
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, typography[variant], scaledStyle, colorStyles[color], style]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a flex item is otherwise never narrower than its longest word.
  text: { minWidth: 0 },
});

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
