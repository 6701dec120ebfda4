import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlurPanel } from '../../components/BlurPanel';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { defineStyles } from '../../theme/defineStyles';

interface Props {
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onEnterManually: () => void;
}

export function ScanToolbar({ isTorchOn, onToggleTorch, onEnterManually }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BlurPanel style={styles.toolbar}>
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('scan.manual.open')}
        onPress={onEnterManually}
        style={styles.manualButton}
      />
      <View style={styles.divider} />
      <IconButton
        icon={isTorchOn ? 'flash' : 'flash-outline'}
        variant={isTorchOn ? 'selected' : 'plain'}
        accessibilityLabel={t(isTorchOn ? 'scan.torch.turnOff' : 'scan.torch.turnOn')}
        onPress={onToggleTorch}
      />
    </BlurPanel>
  );
}

const useStyles = defineStyles((palette) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', maxWidth: '100%', paddingRight: 4 },
  manualButton: { flexShrink: 1, minHeight: 52, backgroundColor: 'transparent', borderWidth: 0 },
  divider: { width: 1, height: 22, marginRight: 6, backgroundColor: palette.neutral.outline },
}));
