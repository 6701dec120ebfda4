import { useRef } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { saveOnScreenScan } from '../../store/scans/scanThunks';
import type { PackCode } from '../../types/packCode';

/** Returns a function that saves a scan and opens its product without waiting for the network. */
export function useOpenProduct(
  navigation: TabScreenProps<'Home'>['navigation'],
  onNavigate: () => void,
): (code: PackCode) => void {
  const dispatch = useAppDispatch();
  const isOpeningRef = useRef(false);

  return function openProduct({ barcode, expiryDate }) {
    if (isOpeningRef.current || !navigation.isFocused()) return;
    isOpeningRef.current = true;
    void dispatch(saveOnScreenScan(barcode)).then(() => {
      isOpeningRef.current = false;
      onNavigate();
      navigation.navigate('ProductDetail', { barcode, expiryDate, isNewScan: true });
    });
  };
}
