import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalFocus } from '../hooks/useModalFocus';
import { defineStyles } from '../theme/defineStyles';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { RegisterSheetContext } from './SheetHost';

interface Props {
  title: string;
  onClose: () => void;
  /** Set by forms. When true, closing asks before it discards the input. */
  hasUnsavedChanges?: boolean;
  /** Rendered in a portal outside the navigators, so navigation hooks are unavailable in it. */
  children: ReactNode;
}

/**
 * A bottom sheet; open while mounted. The portal delivers props one render late, which moves the caret of a controlled
 * input: keep the input's state in a component inside `children`, or pass `defaultValue`.
 */
export function Sheet({ title, onClose, hasUnsavedChanges, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeAreaInsets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const closeHandlerRef = useRef<() => void>(undefined);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    closeHandlerRef.current = hasUnsavedChanges ? () => setIsConfirming(true) : onClose;
  });
  const requestClose = useCallback(() => {
    closeHandlerRef.current?.();
    return true;
  }, []);

  const dialogRef = useModalFocus(requestClose);

  useEffect(() => {
    const modal = modalRef.current;
    // The sheet rises above the keyboard only for its own inputs.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // The portal outlives this component, so `onClose` could close the next sheet. A drag can also cancel the closing
      // animation, after which the backdrop and the close button must still work.
      closeHandlerRef.current = () => modal?.dismiss();
      // Without this call, the library keeps a sheet whose opening animation has not started.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => registerSheet(), [registerSheet]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', requestClose).remove;
  }, [requestClose]);

  const renderBackdrop = useCallback(
    ({ animatedIndex }: BottomSheetBackdropProps) => (
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={safeAreaInsets.top + 12}
        enablePanDownToClose={!hasUnsavedChanges}
        // A form is dragged by its handle only, since the gesture would compete with the wheel picker on iOS.
        enableContentPanningGesture={hasUnsavedChanges === undefined}
        keyboardBlurBehavior="restore"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        backdropComponent={renderBackdrop}
        onDismiss={requestClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            ref={dialogRef}
            tabIndex={-1}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[styles.content, { paddingBottom: safeAreaInsets.bottom + SPACING.gutter }]}
          >
            <View style={styles.header}>
              <AppText variant="title" headingLevel={1} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={requestClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
      {isConfirming && <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

// The library's handle and background both have the role `adjustable` and untranslated labels.
function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = defineStyles((palette) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 8,
    backgroundColor: palette.neutral.outline,
    borderRadius: RADII.round,
  },
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, outlineStyle: 'solid', outlineWidth: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
}));
