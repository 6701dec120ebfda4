import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BlurPanel } from '../../components/BlurPanel';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { WrapRow } from '../../components/WrapRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBarcodesByCheck, selectBatchCounts } from '../../store/batch/batchSelectors';
import { defineStyles } from '../../theme/defineStyles';
import type { BatchEntry, ScanMode } from '../../types/batchEntry';
import { WarningLine } from './WarningLine';

interface Props {
  mode: ScanMode;
  warningEntry: BatchEntry | undefined;
  onDone: () => void;
}

/** The running count, and the latest warning, which stays while further packs are scanned. */
export function BatchBar({ mode, warningEntry, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { added, consumed } = useAppSelector(selectBatchCounts);
  const warningCount = useAppSelector((state) => selectBarcodesByCheck(state).warning.length);
  const uncheckedCount = useAppSelector((state) => selectBarcodesByCheck(state).unchecked.length);
  const hasAddedCount = added > 0 || mode === 'add';
  const hasConsumedCount = consumed > 0 || mode === 'consume' || !hasAddedCount;
  return (
    <BlurPanel>
      <View style={styles.countRow}>
        <View style={styles.text}>
          <WrapRow style={styles.counts}>
            {hasAddedCount && (
              <AppText variant="heading" maxFontSizeMultiplier={1.4}>
                {t('scan.batch.count.added', { count: added })}
              </AppText>
            )}
            {hasConsumedCount && (
              <AppText variant="heading" maxFontSizeMultiplier={1.4}>
                {t('scan.batch.count.consumed', { count: consumed })}
              </AppText>
            )}
          </WrapRow>
          {uncheckedCount > 0 && (
            <AppText variant="caption">{t('scan.batch.uncheckedCount', { count: uncheckedCount })}</AppText>
          )}
        </View>
        <Button variant="success" label={t('common.done')} onPress={onDone} style={styles.doneButton} />
      </View>
      {warningEntry && (
        <View role="alert" style={styles.warning}>
          <Icon name="warning" color="danger" />
          <View style={styles.text}>
            <AppText variant="label" color="danger">
              {t('scan.batch.warningCount', { count: warningCount })}
            </AppText>
            <WarningLine barcode={warningEntry.barcode} shouldAnnounce numberOfLines={2} />
          </View>
        </View>
      )}
    </BlurPanel>
  );
}

const useStyles = defineStyles((palette) => ({
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 5, paddingLeft: 18 },
  text: { flex: 1 },
  counts: { columnGap: 14, rowGap: 0 },
  doneButton: { minHeight: 44 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 9,
    backgroundColor: palette.surface,
    borderTopWidth: 2,
    borderTopColor: palette.danger.fill,
  },
}));
