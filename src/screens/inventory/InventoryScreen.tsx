import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { InventoryFilterChips } from './InventoryFilterChips';
import { InventoryList } from './InventoryList';
import { ShoppingListButton } from './ShoppingListButton';
import type { InventoryFilter } from './useInventoryList';
import { useLabelPrefetch } from './useLabelPrefetch';

const NO_FILTER: InventoryFilter = { kind: 'all' };

export function InventoryScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isEmpty = useAppSelector((state) => state.inventory.length === 0);
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  useLabelPrefetch(query !== '');

  const openItem = useCallback((itemId: string) => navigation.navigate('InventoryItem', { itemId }), [navigation]);
  const resetFilters = useCallback(() => {
    setFilter(NO_FILTER);
    setQuery('');
  }, []);

  function openNewItem(): void {
    // A filter could hide the saved item.
    resetFilters();
    navigation.navigate('InventoryItem', {});
  }

  const screenProps = {
    title: t('common.tabs.inventory'),
    actions: (
      <>
        <ShoppingListButton today={today} onPress={() => navigation.navigate('ShoppingList')} />
        <IconButton icon="add" variant="primary" accessibilityLabel={t('inventory.addItem')} onPress={openNewItem} />
      </>
    ),
  };

  if (isEmpty) {
    return (
      <ScrollScreen {...screenProps}>
        <EmptyState
          icon="file-tray-stacked-outline"
          title={t('inventory.empty.title')}
          message={t('inventory.empty.message')}
          action={{ label: t('inventory.empty.action'), onPress: openNewItem }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen {...screenProps}>
      <View style={styles.controls}>
        <SearchField label={t('inventory.search')} value={query} onChangeText={setQuery} />
        <InventoryFilterChips filter={filter} onChange={setFilter} />
      </View>
      <InventoryList
        filter={filter}
        query={deferredQuery}
        today={today}
        onOpenItem={openItem}
        onResetFilters={resetFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: SPACING.gutter, paddingBottom: 6 },
});
