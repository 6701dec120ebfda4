import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeQuantity } from '../../i18n/inventoryText';
import { selectGroup } from '../../store/inventory/inventorySelectors';

interface Props {
  barcode: string;
  onAdd: () => void;
}

export function InventoryAction({ barcode, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectGroup(state, barcode));
  const quantity = group?.total ? describeQuantity(group.total, group.unit, t) : undefined;
  const color = quantity ? 'default' : 'secondary';
  return (
    <Card style={styles.card}>
      <View style={styles.quantity}>
        <Icon name={quantity ? 'home' : 'home-outline'} size={18} color={color} />
        <AppText variant="label" color={color} style={styles.label}>
          {quantity ? t('product.inventory.atHome', { quantity }) : t('product.inventory.noneAtHome')}
        </AppText>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label={t('product.inventory.add')}
        onPress={onAdd}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  // The button fills its line only when it wraps.
  quantity: { flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 100, maxWidth: '100%' },
  label: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
