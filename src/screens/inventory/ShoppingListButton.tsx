import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import type { CalendarDate } from '../../types/fields';
import { groupInventory } from '../../utils/inventoryGroups';
import { needsRestock } from '../../utils/shoppingList';

interface Props {
  today: CalendarDate;
  onPress: () => void;
}

/** Opens the shopping list, and shows a dot while the list has a line. */
export function ShoppingListButton({ today, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLines = useAppSelector(
    ({ inventory, shoppingLines }) =>
      shoppingLines.length > 0 || groupInventory(inventory).some((group) => needsRestock(group, today)),
  );
  return (
    <View>
      <IconButton icon="cart-outline" accessibilityLabel={t('shopping.title')} onPress={onPress} />
      {hasLines && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  dot: {
    position: 'absolute',
    right: 0,
    width: 14,
    height: 14,
    pointerEvents: 'none',
    backgroundColor: palette.primary.fill,
    borderWidth: 2,
    borderColor: palette.background,
    borderRadius: RADII.round,
  },
}));
