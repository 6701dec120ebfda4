import { createSampleSource } from '../../dev/samples/createSampleSource';
import { SAMPLES } from '../../dev/samples/sampleProducts';
import { parseBarcode } from '../../src/utils/barcode';
import { createFakeServices } from '../support/startStore';
import { advanceTime, BARCODE, startApp } from './support';

jest.useFakeTimers();

test('every sample has a valid barcode and ends in its state; only other barcodes reach the real source', async () => {
  const services = createFakeServices();
  const app = await startApp({ ...services, productSource: createSampleSource(services.productSource) });
  for (const { barcode } of SAMPLES) await app.scanBarcode(parseBarcode(barcode));
  await app.scanBarcode();
  await advanceTime(120_000);
  const unresolvedSamples = SAMPLES.filter(({ barcode, name }) => app.getProduct(barcode).name !== name);
  expect(unresolvedSamples.map(({ barcode, name }) => [name, app.getProduct(barcode).status])).toEqual([
    ['Unknown product', 'notFound'],
    ['Failing lookup', 'pending'],
  ]);
  expect(services.productSource.requests.map(({ barcode }) => barcode)).toEqual([BARCODE, BARCODE]);
});
