import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Touchable } from '../../components/Touchable';
import { MAX_QUANTITY } from '../../config/limits';
import { describeQuantity } from '../../i18n/inventoryText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import type { ShoppingEntry } from '../../utils/shoppingList';

interface Props {
  entry: ShoppingEntry;
  onTick: (entry: ShoppingEntry) => void;
  onChangeCount: (entry: ShoppingEntry, count: number) => void;
  onRemove: (entry: ShoppingEntry) => void;
}

export function ShoppingRow({ entry, onTick, onChangeCount, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, unit, count, reason, group } = entry;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable role="checkbox" aria-checked={false} onPress={() => onTick(entry)} style={styles.checkbox}>
          <Icon name="ellipse-outline" size={CHECKBOX_SIZE} color="secondary" />
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('shopping.remove', { name })}
          onPress={() => onRemove(entry)}
        />
      </View>
      <View style={styles.footer}>
        {reason && group && (
          <AppText variant="caption" color={reason === 'expired' ? 'danger' : 'secondary'} style={styles.reason}>
            {t(`shopping.reason.${reason}`, { quantity: describeQuantity(group.total, unit, t) })}
          </AppText>
        )}
        <QuantityStepper
          text={describeQuantity(count, unit, t)}
          decreaseLabel={t('shopping.buyLess', { name })}
          increaseLabel={t('shopping.buyMore', { name })}
          onStep={(delta) => onChangeCount(entry, Math.min(Math.max(count + delta, 1), MAX_QUANTITY))}
        />
      </View>
    </View>
  );
}

const CHECKBOX_SIZE = 26;
const CHECKBOX_GAP = 10;

const useStyles = defineStyles((palette) => ({
  card: {
    marginBottom: SPACING.rowGap,
    paddingHorizontal: 12,
    paddingTop: 2,
    paddingBottom: 10,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: CHECKBOX_GAP, paddingVertical: 6 },
  name: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  reason: { flexGrow: 1, flexBasis: 100, marginLeft: CHECKBOX_SIZE + CHECKBOX_GAP },
}));
