import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from '../components/DiscardDialog';

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardDialog: ReactNode;
  /** Goes back without asking, after the form has been saved or its record deleted. */
  closeForm(): void;
}

/** Asks before any navigation removes a form screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosing.current) navigation.dispatch(data.action);
    // iOS cannot present a dialog from a hidden tab, so leaving the tab keeps the form and its text.
    else if (navigation.isFocused()) setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return undefined;
    const confirmUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [hasUnsavedChanges]);

  return {
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
    closeForm: () => {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
