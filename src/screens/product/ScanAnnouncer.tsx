import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { describeAlert } from '../../i18n/describeAlert';
import { describeScore } from '../../i18n/describeScore';
import { vibrateDevice } from '../../store/vibrateDevice';
import type { AlertResult } from '../../types/allergen';
import type { Product } from '../../types/product';
import type { ScoreResult } from '../../types/score';
import { getProductName } from '../../utils/productFields';
import type { LookupNotice } from './describeLookup';

interface Props {
  product: Product | undefined;
  result: ScoreResult;
  alert: AlertResult | undefined;
  notice: LookupNotice | undefined;
}

/** Speaks the result of a new scan, and vibrates once when it first matches an alert. */
export function ScanAnnouncer({ product, result, alert, notice }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = getProductName(product, useLanguage());
  const hasVibratedRef = useRef(false);
  const hasMatch = Boolean(alert?.matches.length);

  useEffect(() => {
    if (!hasMatch || hasVibratedRef.current) return;
    hasVibratedRef.current = true;
    dispatch(vibrateDevice('alert'));
  }, [dispatch, hasMatch]);

  const hasResult = !notice || result.score !== null;
  const resultText = [name, describeAlert(alert, t), describeScore(result, t)].filter(Boolean).join('. ');
  useAnnouncement(hasResult ? resultText : notice.title, { isUrgent: true });

  if (Platform.OS !== 'web') return null;
  // A label instead of hidden text keeps the name from being in the page twice. `LookupStatus` has its own live region.
  return (
    <View role="status" style={styles.liveRegion}>
      {hasResult && <View key={resultText} role="note" aria-label={resultText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  liveRegion: { position: 'absolute' },
});
