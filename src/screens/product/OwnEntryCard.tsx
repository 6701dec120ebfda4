import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { WrapRow } from '../../components/WrapRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { saveUserLabel } from '../../store/products/productThunks';

interface Props {
  barcode: string;
  onChange: () => void;
}

export function OwnEntryCard({ barcode, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeEntry(): void {
    setIsConfirming(false);
    void dispatch(saveUserLabel({ barcode, label: undefined }));
  }

  return (
    <Card title={t('product.ownEntry.title')}>
      <AppText variant="caption" color="secondary">
        {t('product.ownEntry.message')}
      </AppText>
      <WrapRow>
        <Button
          isCompact
          variant="secondary"
          label={t('product.ownEntry.change')}
          onPress={onChange}
          style={styles.button}
        />
        <Button
          isCompact
          variant="destructive"
          label={t('product.ownEntry.remove')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </WrapRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('product.ownEntry.confirmTitle')}
          message={t('product.ownEntry.confirmMessage')}
          confirmLabel={t('product.ownEntry.confirm')}
          onConfirm={removeEntry}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
