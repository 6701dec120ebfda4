import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import type { Product } from '../../types/product';

interface Props {
  product: Product;
}

interface RatingRowProps {
  label: string;
  description: string;
  steps: readonly string[];
  value: string;
}

const NUTRI_SCORE_GRADES = ['A', 'B', 'C', 'D', 'E'] as const;
const NOVA_GROUPS = ['1', '2', '3', '4'] as const;

/** Drawn in the neutral tone, so that these figures are not mistaken for the app's own levels. */
export function DatabaseRatingsCard({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const grade = product.nutriScoreGrade?.toUpperCase();
  const group = NOVA_GROUPS.find((candidate) => Number(candidate) === product.novaGroup);
  if (!grade && !group) return null;
  return (
    <Card title={t('product.ratings.title')}>
      {grade && (
        <RatingRow
          label={t('product.ratings.nutriScore', { grade })}
          description={t('product.ratings.nutriScoreDescription')}
          steps={NUTRI_SCORE_GRADES}
          value={grade}
        />
      )}
      {group && (
        <RatingRow
          label={t('product.ratings.nova', { group })}
          description={t(`product.ratings.novaGroups.${group}`)}
          steps={NOVA_GROUPS}
          value={group}
        />
      )}
      <AppText variant="caption" color="secondary">
        {t('product.ratings.note')}
      </AppText>
    </Card>
  );
}

function RatingRow({ label, description, steps, value }: RatingRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
      </View>
      <View aria-hidden style={styles.scale}>
        {steps.map((step) => (
          <View key={step} style={[styles.step, step === value && styles.currentStep]}>
            <AppText variant="label" color="neutral" style={step === value && styles.currentLabel}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  scale: { flexDirection: 'row', backgroundColor: palette.neutral.tint, borderRadius: RADII.round },
  step: { alignItems: 'center', minWidth: 27, padding: 5, borderRadius: RADII.round },
  currentStep: { backgroundColor: palette.textPrimary },
  currentLabel: { color: palette.surface },
}));
