import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { PALETTES, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteContext';
import { SweepLine } from './SweepLine';

type ViewfinderStatus = 'starting' | 'searching' | 'holding';

interface Props {
  instruction: string;
  status: ViewfinderStatus;
  isSweeping: boolean;
}

// `holding` is not green, which would read as a verdict on the pack.
const STATUS_TONES: Record<ViewfinderStatus, Tone> = { starting: 'neutral', searching: 'success', holding: 'primary' };

function computeFrame(screenWidth: number, screenHeight: number): LayoutRectangle {
  const width = Math.round(Math.min(screenWidth * 0.74, 340));
  const height = Math.round(Math.min(width * 0.64, screenHeight * 0.24));
  return { x: Math.round((screenWidth - width) / 2), y: Math.round(screenHeight * 0.39 - height / 2), width, height };
}

function buildFramePath({ x, y, width, height }: LayoutRectangle): string {
  const radius = RADII.sheet;
  const [straightWidth, straightHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `h${straightWidth} ${arc} ${radius} ${radius}`,
    `v${straightHeight} ${arc} ${-radius} ${radius}`,
    `h${-straightWidth} ${arc} ${-radius} ${-radius}`,
    `v${-straightHeight} ${arc} ${radius} ${-radius}z`,
  ].join(' ');
}

/** Dims the camera image around a rounded frame, and displays the instruction and the status below it. */
export function Viewfinder({ instruction, status, isSweeping }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  // A browser reports a size of zero while another screen covers this one.
  const { width, height } = layout?.width ? layout : windowSize;
  const frame = computeFrame(width, height);

  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${width}V${height}H0z ${buildFramePath(frame)}`}
          fill={PALETTES.dark.backdrop}
          fillRule="evenodd"
        />
      </Svg>
      <View
        style={[
          styles.frame,
          status === 'searching' && styles.searchingFrame,
          { marginTop: frame.y, width: frame.width, height: frame.height },
        ]}
      >
        {isSweeping && !isMotionReduced && <SweepLine frameHeight={frame.height} />}
      </View>
      <AppText variant="title" headingLevel={1} style={styles.instruction}>
        {instruction}
      </AppText>
      <View style={styles.chip}>
        <View style={[styles.indicator, { backgroundColor: palette[STATUS_TONES[status]].text }]} />
        <AppText variant="metadata" style={styles.chipText}>
          {t(`scan.status.${status}`)}
        </AppText>
      </View>
    </View>
  );
}

// The dimmed camera image is dark in both themes.
const useStyles = defineStyles((palette) => ({
  overlay: { alignItems: 'center', gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, pointerEvents: 'none' },
  frame: {
    justifyContent: 'center',
    marginBottom: 6,
    borderWidth: 3,
    borderColor: PALETTES.dark.textPrimary,
    borderRadius: RADII.sheet,
  },
  searchingFrame: { borderColor: palette.success.fill },
  instruction: { maxWidth: '100%', color: PALETTES.dark.textPrimary, textAlign: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
  },
  indicator: { width: 8, height: 8, borderRadius: RADII.round },
  chipText: { flexShrink: 1 },
}));
