import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { usePalette } from '../theme/PaletteContext';

const LABEL_COLOR = '#fff6e9';

/** Three packs on a shelf, the middle one inside a viewfinder. */
export function ShelfIllustration(): ReactElement {
  const { primary, success, warning, neutral, textOnFill, textPrimary } = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 320 150" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect x={8} y={138} width={304} height={10} rx={5} fill={neutral.outline} />
        <Rect x={33} y={58} width={50} height={14} rx={5} fill={neutral.fill} />
        <Rect x={26} y={70} width={64} height={68} rx={16} fill={warning.fill} />
        <Circle cx={58} cy={104} r={16} fill={LABEL_COLOR} />
        <Rect x={116} y={22} width={88} height={116} rx={14} fill={primary.fill} />
        <Rect x={128} y={58} width={64} height={46} rx={8} fill={LABEL_COLOR} />
        <Path
          d="M136 67h4v28h-4zM143 67h2v28h-2zM148 67h6v28h-6zM157 67h2v28h-2zM163 67h4v28h-4zM170 67h2v28h-2zM175 67h2v28h-2zM180 67h4v28h-4z"
          fill={textOnFill}
        />
        <Path
          d="M102 32v-10a14 14 0 0 1 14-14h10M194 8h10a14 14 0 0 1 14 14v10"
          stroke={textPrimary}
          strokeWidth={5}
          strokeLinecap="round"
          fill="none"
        />
        <Rect x={102} y={79} width={116} height={5} rx={2.5} fill={success.fill} />
        <Rect x={251} y={28} width={22} height={12} rx={4} fill={neutral.fill} />
        <Path
          d="M253 40h18v14c0 10 17 12 17 28v42a14 14 0 0 1-14 14h-24a14 14 0 0 1-14-14v-42c0-16 17-18 17-28z"
          fill={success.fill}
        />
        <Rect x={245} y={92} width={34} height={26} rx={7} fill={LABEL_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 110, maxHeight: 220 },
});
