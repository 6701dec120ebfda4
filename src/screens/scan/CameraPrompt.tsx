import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  onRequestAccess: () => void;
  onEnterManually: () => void;
}

/** Explains the use of the camera before the system asks for the permission. */
export function CameraPrompt({ onRequestAccess, onEnterManually }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="barcode-outline"
        title={t('scan.camera.undetermined.title')}
        message={t('scan.camera.undetermined.message')}
      />
      <Button icon="camera-outline" label={t('scan.camera.turnOn')} onPress={onRequestAccess} />
      <Button variant="secondary" icon="keypad-outline" label={t('scan.manual.open')} onPress={onEnterManually} />
    </>
  );
}
