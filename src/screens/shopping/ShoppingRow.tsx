import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Touchable } from '../../components/Touchable';
import { MAX_QUANTITY } from '../../config/limits';
import { describeQuantity } from '../../i18n/inventoryText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import type { ShoppingLine } from '../../types/shoppingLine';
import type { ShoppingEntry } from '../../utils/shoppingList';

interface Props {
  entry: ShoppingEntry;
  onTick: (entry: ShoppingEntry) => void;
  onChangeCount: (entry: ShoppingEntry, count: number) => void;
  onRemove: (line: ShoppingLine) => void;
}

export function ShoppingRow({ entry, onTick, onChangeCount, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, unit, count, reason, group } = entry;
  const removableLine = count === 1 && !reason ? entry.line : undefined;

  function stepCount(delta: 1 | -1): void {
    if (delta < 0 && removableLine) onRemove(removableLine);
    else onChangeCount(entry, Math.min(Math.max(count + delta, 1), MAX_QUANTITY));
  }

  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={false} onPress={() => onTick(entry)} style={styles.line}>
        <Icon name="ellipse-outline" size={26} color="secondary" />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          {reason && group && (
            <AppText variant="caption" color={reason === 'expired' ? 'danger' : 'secondary'}>
              {t(`shopping.reason.${reason}`, { quantity: describeQuantity(group.total, unit, t) })}
            </AppText>
          )}
        </View>
      </Touchable>
      <QuantityStepper
        text={describeQuantity(count, unit, t)}
        decreaseIcon={removableLine && 'trash-outline'}
        decreaseLabel={t(removableLine ? 'shopping.remove' : 'shopping.buyLess', { name })}
        increaseLabel={t('shopping.buyMore', { name })}
        onStep={stepCount}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginBottom: SPACING.rowGap,
    paddingHorizontal: 12,
    paddingVertical: 10,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  line: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
