import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertMark } from '../../components/AlertMark';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProductRowLayout } from '../../components/ProductRowLayout';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import type { BatchProduct } from './useBatchProduct';

interface Props {
  batchProduct: BatchProduct;
  outcomeText: string;
  /** False when the read changed nothing, which leaves nothing to undo. */
  hasChange: boolean;
  onOpenProduct: (barcode: string) => void;
  onUndo: () => void;
  children?: ReactNode;
}

/** The name, the score and the marks of a scanned product. */
export function BatchProductCard({
  batchProduct,
  outcomeText,
  hasChange,
  onOpenProduct,
  onUndo,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { barcode, product, name, score, alerts, hasWarning, lookupText, profileText } = batchProduct;
  return (
    <View role="group" aria-label={name} style={[styles.card, hasWarning && styles.warningCard]}>
      <AlertMark result={alerts} />
      <View style={styles.header}>
        <Touchable onPress={() => onOpenProduct(barcode)} style={styles.identity}>
          <ProductRowLayout product={product} name={name} score={score} hasAdjacentControl={hasChange}>
            <AppText variant={hasChange ? 'caption' : 'label'} color={hasChange ? 'secondary' : 'warning'}>
              {outcomeText}
            </AppText>
          </ProductRowLayout>
        </Touchable>
        {hasChange && (
          <Touchable aria-label={`${t('common.undo')}, ${name}`} onPress={() => onUndo()} style={styles.undoButton}>
            <Icon name="arrow-undo-outline" />
            <AppText variant="micro" maxFontSizeMultiplier={1.3}>
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
      {(lookupText ?? profileText) !== undefined && (
        <WrapRow>
          {lookupText !== undefined && (
            <Tag icon={product?.status === 'notFound' ? 'help-circle-outline' : 'time-outline'} label={lookupText} />
          )}
          {profileText !== undefined && <Tag tone="warning" icon="alert-circle-outline" label={profileText} />}
        </WrapRow>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: 6,
    padding: 12,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  warningCard: { padding: 10, borderWidth: 3, borderColor: palette.danger.fill },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  identity: { flex: 1, justifyContent: 'center' },
  undoButton: { alignItems: 'center', justifyContent: 'center', gap: 2, marginRight: -6 },
}));
