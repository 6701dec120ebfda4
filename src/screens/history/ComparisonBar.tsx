import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';

interface Props {
  selectedCount: number;
  onCompare: () => void;
}

const HINT_KEYS_BY_COUNT = ['history.comparison.pickFirst', 'history.comparison.pickSecond'] as const;

/** Asks for more products until two are selected, and then opens the comparison. */
export function ComparisonBar({ selectedCount, onCompare }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hintKey = HINT_KEYS_BY_COUNT[selectedCount];
  const label = hintKey ? t(hintKey) : t('history.comparison.open', { count: selectedCount });
  useAnnouncement(label);
  return (
    <View role="status" style={[styles.bar, { paddingBottom: useBottomInset() + SPACING.rowGap }]}>
      {hintKey ? (
        <View style={styles.hint}>
          <AppText variant="heading" color="secondary" style={styles.hintText}>
            {label}
          </AppText>
        </View>
      ) : (
        <Button icon="git-compare-outline" label={label} onPress={onCompare} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.rowGap,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  hint: {
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.neutral.outline,
    borderRadius: RADII.tabBar,
  },
  hintText: { textAlign: 'center' },
}));
