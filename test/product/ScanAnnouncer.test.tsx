import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import { i18n } from '../../src/i18n';
import { checkAlerts } from '../../src/scoring/allergens/checkAlerts';
import { computeScore } from '../../src/scoring/computeScore';
import { describeLookup } from '../../src/screens/product/describeLookup';
import { ScanAnnouncer } from '../../src/screens/product/ScanAnnouncer';
import type { Product } from '../../src/types/product';
import { createPendingProduct } from '../../src/utils/productFields';
import { buildProduct } from '../fakes/buildProduct';
import { startStore } from '../support/startStore';

test('a scan that resolves late is announced, and its alert vibrates once', async () => {
  const { store, services } = await startStore();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const createElement = (product: Product) => (
    <Provider store={store}>
      <ScanAnnouncer
        product={product}
        result={computeScore(product, 'none')}
        alert={checkAlerts(product, { allergens: ['milk'], avoidedTerms: [] })}
        notice={describeLookup(product, { phase: 'queued' }, i18n.t)}
      />
    </Provider>
  );
  const milkProduct = buildProduct({ allergenTags: ['en:milk'] });

  const { rerender } = render(createElement(createPendingProduct(milkProduct.barcode)));
  expect(announce).toHaveBeenLastCalledWith('Waiting for its turn', { priority: 'high' });
  expect(services.device.vibrations).toEqual([]);

  rerender(createElement(milkProduct));
  expect(announce).toHaveBeenLastCalledWith('Rice pudding. Contains: Milk. Score 100 out of 100, Good', {
    priority: 'high',
  });
  rerender(createElement(buildProduct()));
  rerender(createElement(milkProduct));
  expect(services.device.vibrations).toEqual(['alert']);
});
