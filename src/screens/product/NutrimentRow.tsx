import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WrapRow } from '../../components/WrapRow';
import { useLanguage } from '../../hooks/useLanguage';
import { formatNutriment } from '../../i18n/formatNutriment';
import { meetsThreshold, NUTRITION_THRESHOLDS } from '../../scoring/nutritionThresholds';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { getPointsTone } from '../../theme/ruleTone';
import type { NutrimentKey } from '../../types/product';

interface Props {
  nutrimentKey: NutrimentKey;
  amount: number | undefined;
  /** True when the user typed `amount`. */
  isTyped: boolean;
}

/** The threshold's position on every bar, so that the marks line up. */
const THRESHOLD_PERCENT = 50;

export function NutrimentRow({ nutrimentKey, amount, isTyped }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const styles = useStyles();
  const rule = NUTRITION_THRESHOLDS[nutrimentKey];
  const isHigh = amount !== undefined && rule !== undefined && meetsThreshold(amount, rule);
  const tone = isHigh ? getPointsTone(rule.points) : 'neutral';
  return (
    <View accessible style={styles.row}>
      <WrapRow style={styles.values}>
        <AppText style={styles.name}>{t(`product.nutrition.nutrients.${nutrimentKey}`)}</AppText>
        {isTyped && (
          <AppText variant="micro" color="primary">
            {t('product.ownEntry.tag')}
          </AppText>
        )}
        {isHigh && (
          <AppText variant="label" color={tone}>
            {t('product.nutrition.high')}
          </AppText>
        )}
        {amount === undefined ? (
          <AppText variant="caption" color="secondary" style={styles.missing}>
            {t('common.notAvailable')}
          </AppText>
        ) : (
          <AppText variant="heading">{formatNutriment(nutrimentKey, amount, language)}</AppText>
        )}
      </WrapRow>
      {amount !== undefined && rule && (
        <>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${Math.min(100, (amount / rule.threshold) * THRESHOLD_PERCENT)}%`,
                  backgroundColor: palette[tone].fill,
                },
              ]}
            />
            <View style={styles.mark} />
          </View>
          <AppText variant="micro" color="secondary" style={styles.threshold}>
            {t(`product.nutrition.${rule.isInclusive ? 'highFrom' : 'highAbove'}`, {
              amount: formatNutriment(nutrimentKey, rule.threshold, language),
            })}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { gap: 5 },
  values: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  missing: { flexShrink: 1 },
  track: { height: 8, backgroundColor: palette.neutral.tint, borderRadius: RADII.round },
  bar: { height: '100%', borderRadius: RADII.round },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: `${THRESHOLD_PERCENT}%`,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.textPrimary,
    borderRadius: 1,
  },
  threshold: { textAlign: 'center' },
}));
