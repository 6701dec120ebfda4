import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { Touchable } from '../../components/Touchable';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { formatBarcode } from '../../utils/barcode';

interface Props {
  barcode: string;
}

export function BarcodeChip({ barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSnackbar = useShowSnackbar();
  const digits = formatBarcode(barcode);

  async function copyBarcode(): Promise<void> {
    const isCopied = await setStringAsync(digits).catch(() => false);
    showSnackbar({ message: t(isCopied ? 'product.barcode.copied' : 'product.barcode.copyFailed') });
  }

  return (
    <Touchable
      aria-label={t('product.barcode.copy', { barcode: digits })}
      onPress={() => void copyBarcode()}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText variant="code" color="secondary" style={styles.digits}>
          {digits}
        </AppText>
        <Icon name="copy-outline" size={14} color="secondary" />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8.5,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
  },
  digits: { flexShrink: 1 },
}));
