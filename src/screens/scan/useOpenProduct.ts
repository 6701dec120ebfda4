import { useRef } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { saveScan } from '../../store/scans/scanThunks';
import type { PackCode } from '../../types/packCode';

/** Returns a function that saves a scan and opens its product without waiting for storage or the network. */
export function useOpenProduct(
  navigation: TabScreenProps<'Home'>['navigation'],
  onNavigate: () => void,
): (code: PackCode) => void {
  const dispatch = useAppDispatch();
  const isOpeningRef = useRef(false);

  return function openProduct({ barcode, expiryDate }) {
    if (isOpeningRef.current || !navigation.isFocused()) return;
    isOpeningRef.current = true;
    void dispatch(saveScan(barcode, { isOnScreen: true }));
    // The request is sent from a chain of promises. A new task lets it leave before the product screen renders.
    setTimeout(() => {
      isOpeningRef.current = false;
      onNavigate();
      navigation.navigate('ProductDetail', { barcode, expiryDate, isNewScan: true });
    }, 0);
  };
}
