import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import type { ScanEntry } from '../../types/scanEntry';
import { ScanSummary } from './ScanSummary';
import { SwipeToDelete } from './SwipeToDelete';
import { useScanDetails } from './useScanDetails';

export type ListMode = 'browse' | 'delete' | 'compare';

interface Props {
  entry: ScanEntry;
  mode: ListMode;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (barcode: string) => void;
  onDelete: (entry: ScanEntry, name: string) => void;
}

export const ScanRow = memo(function ScanRow(props: Props): ReactElement {
  const { entry, mode, isSelected, isDisabled, onPress, onDelete } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const details = useScanDetails(entry);
  const isComparing = mode === 'compare';
  // In a browser, releasing the mouse after a swipe also fires onPress.
  const wasDraggedRef = useRef(false);
  const deleteEntry = (): void => onDelete(entry, details.name);

  function handlePress(): void {
    if (!wasDraggedRef.current) onPress(entry.barcode);
    wasDraggedRef.current = false;
  }

  return (
    <View testID="scan-row" style={styles.cell}>
      <SwipeToDelete
        recyclingKey={entry.id}
        isEnabled={!isComparing}
        onDragStart={() => (wasDraggedRef.current = Platform.OS === 'web')}
        onDelete={deleteEntry}
      >
        <View style={[styles.card, isSelected && styles.selectedCard]}>
          <Touchable
            role={isComparing ? 'checkbox' : 'button'}
            // A browser names the row by its content, which keeps the visible text in order for voice control.
            aria-label={Platform.OS === 'web' ? undefined : details.accessibilityLabel}
            aria-checked={isComparing ? isSelected : undefined}
            accessibilityActions={isComparing ? [] : [{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteEntry()}
            disabled={isDisabled}
            onPointerDown={() => (wasDraggedRef.current = false)}
            onPress={handlePress}
            style={styles.content}
          >
            {isComparing && (
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'success' : 'secondary'}
              />
            )}
            <ScanSummary details={details} hasAdjacentControl={mode !== 'browse'} />
          </Touchable>
          {mode === 'delete' && (
            <Touchable
              aria-label={t('history.deletion.deleteScan', { name: details.name, date: details.date })}
              onPress={deleteEntry}
              style={styles.deleteButton}
            >
              <Icon name="trash-outline" color="danger" />
            </Touchable>
          )}
        </View>
      </SwipeToDelete>
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  cell: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.rowGap },
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  selectedCard: { borderColor: palette.success.text },
  // The card clips its content, so the focus outline is drawn inside.
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADII.row,
    outlineOffset: -2,
  },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.danger.tint,
    outlineOffset: -4,
  },
}));
