import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { defineStyles } from '../theme/defineStyles';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action; open while mounted. `Alert.alert` is a no-op in browsers. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Card style={styles.dialog}>
          <AppText variant="title" headingLevel={2}>
            {title}
          </AppText>
          <AppText color="secondary" style={styles.message}>
            {message}
          </AppText>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 60,
  },
  dialog: { width: '100%', maxWidth: 400, padding: SPACING.gutter },
  message: { marginBottom: 6 },
}));
