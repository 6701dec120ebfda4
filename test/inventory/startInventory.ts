import { userDataReplaced } from '../../src/store/dataEvents';
import type { InventoryItem } from '../../src/types/inventoryItem';
import { groupInventory } from '../../src/utils/inventoryGroups';
import { buildInventoryItem } from '../fakes/buildInventoryItem';
import { startStore } from '../support/startStore';

export const BARCODE = '4006381333931';

/** Starts the real store with one item per element of `packs`, all of the product `BARCODE` by default. */
export async function startInventory(...packs: Partial<InventoryItem>[]) {
  const { store } = await startStore();
  const inventory = packs.map((pack) => buildInventoryItem({ barcode: BARCODE, name: '', ...pack }));
  store.dispatch(userDataReplaced({ inventory }));
  const getGroups = () => groupInventory(store.getState().inventory);
  return {
    ...store,
    getGroups,
    /** `[quantity, expiryDate]` of every item, in the order of consumption. */
    listPacks: () => getGroups().flatMap((group) => group.items.map((item) => [item.quantity, item.expiryDate])),
  };
}
