import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { SettingsSection } from '../../src/components/SettingsSection';
import { useShowSnackbar } from '../../src/components/SnackbarHost';
import { Touchable } from '../../src/components/Touchable';
import { defineStyles } from '../../src/theme/defineStyles';
import { RADII } from '../../src/theme/metrics';
import { SAMPLES } from './sampleProducts';

interface Props {
  onClose: () => void;
}

export function SampleList({ onClose }: Props): ReactElement {
  const styles = useStyles();
  const showSnackbar = useShowSnackbar();

  async function copyBarcode(barcode: string): Promise<void> {
    const isCopied = await setStringAsync(barcode);
    onClose();
    showSnackbar({
      message: isCopied ? `Copied ${barcode}. Paste it into manual entry.` : `Type ${barcode} into manual entry.`,
    });
  }

  return (
    <SettingsSection title="Sample barcodes">
      {SAMPLES.map(({ barcode, name, description }) => (
        <Touchable key={barcode} onPress={() => void copyBarcode(barcode)} style={styles.row}>
          <View style={styles.text}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="secondary">
              {description}
            </AppText>
            <AppText variant="code">{barcode}</AppText>
          </View>
          <Icon name="copy-outline" color="secondary" />
        </Touchable>
      ))}
    </SettingsSection>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.row,
  },
  text: { flex: 1, gap: 2 },
}));
