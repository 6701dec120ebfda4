import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { useProduct } from '../../hooks/useProduct';
import type { RootScreenProps } from '../../navigation/routes';
import { TypedLabelForm } from './TypedLabelForm';

export function TypedLabelScreen({ navigation, route }: RootScreenProps<'TypedLabel'>): ReactElement {
  const { t } = useTranslation();
  const product = useProduct(route.params.barcode);
  if (product) return <TypedLabelForm product={product} onBack={navigation.goBack} />;
  return (
    <Screen title={t('product.label.title')} onBack={navigation.goBack}>
      <LoadingIndicator />
    </Screen>
  );
}
