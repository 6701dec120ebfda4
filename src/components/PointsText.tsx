import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPoints } from '../i18n/formatPoints';
import { AppText } from './AppText';

interface Props extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color'> {
  points: number;
}

/** Without spacing, Fredoka's minus joins the crossbar of a 4, which then looks struck through. */
export const POINTS_LETTER_SPACING = 1;

export function PointsText({ points, ...textProps }: Props): ReactElement {
  return (
    <AppText {...textProps} style={styles.points}>
      {formatPoints(points)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  points: { letterSpacing: POINTS_LETTER_SPACING },
});
