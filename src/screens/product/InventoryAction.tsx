import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectQuantityAtHome } from '../../store/inventory/inventorySelectors';

interface Props {
  barcode: string;
  onAdd: () => void;
}

export function InventoryAction({ barcode, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectQuantityAtHome(state, barcode));
  const color = count > 0 ? 'default' : 'secondary';
  return (
    <Card style={styles.card}>
      <View style={styles.quantity}>
        <Icon name={count > 0 ? 'home' : 'home-outline'} size={18} color={color} />
        <AppText variant="label" color={color} style={styles.label}>
          {count > 0 ? t('product.inventory.atHome', { count }) : t('product.inventory.noneAtHome')}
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
