import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

interface Props {
  children: ReactNode;
}

/** Displays sheets above `children`, and hides `children` from screen readers and the tab key while one is open. */
export function SheetHost({ children }: Props): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const openerRef = useRef<HTMLElement>(null);
  const registerSheet = useCallback(() => {
    if (Platform.OS === 'web') openerRef.current = document.activeElement as HTMLElement | null;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;

  useEffect(() => {
    if (!isCovered) openerRef.current?.focus({ preventScroll: true });
  }, [isCovered]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
