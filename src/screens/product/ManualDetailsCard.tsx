import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';

interface Props {
  onName: () => void;
  onTypeLabel: () => void;
}

/** What the user can enter for a product that no database has described. */
export function ManualDetailsCard({ onName, onTypeLabel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('product.manualDetails.title')}>
      <AppText variant="caption" color="secondary">
        {t('product.manualDetails.message')}
      </AppText>
      <Button icon="create-outline" label={t('product.label.title')} onPress={onTypeLabel} />
      <Button variant="secondary" label={t('product.manualDetails.saveWithName')} onPress={onName} />
    </Card>
  );
}
