import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { RecycledList } from '../../components/RecycledList';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { TabScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { NewLineField } from './NewLineField';
import { ShoppingRow } from './ShoppingRow';
import { useShoppingList } from './useShoppingList';

export function ShoppingListScreen({ navigation }: TabScreenProps<'ShoppingList'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  // Product names are needed to display the lines and to match typed ones.
  const isLoaded = useAppSelector((state) => state.storage.loadPhase === 'complete');
  const { entries, tickEntry, changeCount, removeLine, shareList } = useShoppingList();
  return (
    <Screen
      title={t('shopping.title')}
      onBack={navigation.goBack}
      actions={
        isLoaded &&
        entries.length > 0 && (
          <IconButton icon="share-outline" accessibilityLabel={t('shopping.share')} onPress={() => void shareList()} />
        )
      }
    >
      {isLoaded ? (
        <RecycledList
          data={entries}
          renderItem={({ item }) => (
            <ShoppingRow entry={item} onTick={tickEntry} onChangeCount={changeCount} onRemove={removeLine} />
          )}
          contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: bottomInset + SNACKBAR_CLEARANCE }}
          ListHeaderComponent={
            <View style={styles.header}>
              <NewLineField entries={entries} />
              {entries.length > 0 && (
                <AppText variant="caption" color="secondary">
                  {t('shopping.hint')}
                </AppText>
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState icon="cart-outline" title={t('shopping.empty.title')} message={t('shopping.empty.message')} />
          }
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}

/** Lets the last line scroll above the undo message of the line ticked before it. */
const SNACKBAR_CLEARANCE = 80;

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, marginBottom: SPACING.rowGap },
});
