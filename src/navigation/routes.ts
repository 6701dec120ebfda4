import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '../types/fields';

/** The screens of the stack inside each tab. `Home` is the tab's own screen. */
export type TabStackRoutes = {
  Home: undefined;
  /**
   * `isNewScan` is true when a scan opened the screen, which then announces and vibrates for the result.
   * `expiryDate` is the date that the scanned code carries.
   */
  ProductDetail: { barcode: string; isNewScan?: boolean; expiryDate?: CalendarDate };
  Explanation: { barcode: string };
  Comparison: { barcodes: string[] };
  ShoppingList: undefined;
  AlertSettings: undefined;
  Privacy: undefined;
};

export type TabName = 'scan' | 'history' | 'inventory' | 'settings';

export type TabRoutes = Record<TabName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** The screens that cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `itemId` edits an item; `barcode` and `expiryDate` prefill a new one; no parameter opens an empty form. */
  InventoryItem: { itemId?: string; barcode?: string; expiryDate?: CalendarDate };
  TypedLabel: { barcode: string };
  BatchSummary: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabStackRoutes> = CompositeScreenProps<
  NativeStackScreenProps<TabStackRoutes, Name>,
  RootScreenProps<'Tabs'>
>;
