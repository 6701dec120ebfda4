import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Keyboard } from 'react-native';
import { ScoreRing } from '../../src/components/ScoreRing';
import { buildProduct } from '../fakes/buildProduct';
import { createFakeServices } from '../support/startStore';
import { expectHeading, flushUpdates, pressControl, renderApp, typeText } from './support/renderApp';

let mockCameraStatus: string;

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: async () => ({ status: mockCameraStatus, canAskAgain: mockCameraStatus !== 'denied' }),
    requestMethod: async () => ({ status: (mockCameraStatus = 'granted') }),
  }),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('../../src/components/ScoreRing', () => ({
  ScoreRing: jest.fn(jest.requireActual('../../src/components/ScoreRing').ScoreRing),
}));

const PUDDING = buildProduct();
const COLA = buildProduct({
  barcode: '4006381333948',
  name: 'Cream cola',
  imageUrl: 'https://images.openfoodfacts.org/cola.jpg',
  ingredientsText: 'Water, sugar, cream, colour E102, caffeine',
  additives: ['en:e102'],
  allergenTags: ['en:milk'],
});
const UNKNOWN_BARCODE = '4006381333955';

async function launchApp(cameraStatus: 'undetermined' | 'denied') {
  mockCameraStatus = cameraStatus;
  const services = createFakeServices();
  [PUDDING, COLA].forEach(services.productSource.addProduct);
  await renderApp(services);
  await pressControl('I understand');
  return services;
}

async function emitCameraEvent(eventName: string, nativeEvent = {}) {
  fireEvent(screen.UNSAFE_getByType(CameraView).children[0], eventName, { nativeEvent });
  await flushUpdates();
}

async function scanBarcode(data: string) {
  await emitCameraEvent('cameraReady');
  for (const x of [0, 1]) await emitCameraEvent('barcodeScanned', { type: 'ean13', data, cornerPoints: [{ x, y: 0 }] });
}

async function submitBarcode(barcode: string) {
  await typeText('Barcode', barcode);
  await pressControl('Look up');
}

async function addDatedItem(name: string) {
  await pressControl('Inventory');
  await pressControl('Add item');
  await typeText('Name', name);
  await pressControl('1 week');
  await pressControl('Save');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('acceptance check 11: Camera denied', async () => {
  await launchApp('denied');
  expect(hideSplashScreen).toHaveBeenCalled();
  expectHeading('Camera access is off');
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await submitBarcode(PUDDING.barcode);
  expectHeading('Rice pudding');
});

test('a camera read vibrates, releases the camera and opens the product screens', async () => {
  const { device } = await launchApp('undetermined');
  await pressControl('Turn on camera');
  await scanBarcode(COLA.barcode);
  expectHeading('Cream cola');
  expect(device.vibrations).toEqual(['scan']);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();

  await pressControl('Profile: None');
  await pressControl(/^Child \(4–12\)/);
  await pressControl('caffeine');
  await pressControl('Close');
  await pressControl('Why this?');
  expectHeading('Why this?');
  await pressControl('Back');
  await pressControl('Edit');
  await typeText('Name', 'Oat drink');
  await pressControl('Close');
  // A phone presents the dialog in its own window, outside the content that the sheet hides.
  fireEvent.press(screen.getByLabelText('Keep editing', { includeHiddenElements: true }));
  await pressControl('Save');
  expectHeading('Oat drink');
  expect(screen.queryByText('Edit Product')).toBeNull();
});

test('an unknown barcode gets a score from a typed label', async () => {
  await launchApp('undetermined');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Enter manually');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  await submitBarcode(UNKNOWN_BARCODE);
  await pressControl('Type the label');
  await typeText('Ingredients', 'Rice, sesame seeds, salt');
  await pressControl('Save');
  expect(screen.getByRole('img', { name: /^Score 100 out of 100/ })).toBeOnTheScreen();
});

test('a batch fills History and Inventory, whose screens render', async () => {
  await launchApp('denied');
  await pressControl('Add to home');
  await submitBarcode(PUDDING.barcode);
  await submitBarcode(COLA.barcode);
  await pressControl('Done');
  await pressControl('Other date');
  await pressControl('Finish');

  await pressControl('History');
  for (const name of ['Compare', /^Rice pudding/, /^Cream cola/, 'Compare 2 products']) await pressControl(name);
  expectHeading('Comparison');

  await pressControl('Inventory');
  await pressControl('Cream cola');
  await pressControl('Delete item');
  await pressControl('Delete');
  await pressControl('Decrease quantity, Rice pudding');
  await pressControl('Shopping list');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Rice pudding/);
});

test('leaving a tab keeps typed text, and going back asks first', async () => {
  await launchApp('denied');
  await pressControl('Inventory');
  await pressControl('Shopping list');
  await typeText('Add to the list', 'Bananas');
  await pressControl('History');
  await pressControl('Inventory');
  expect(screen.getByLabelText('Add to the list')).toHaveDisplayValue('Bananas');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await pressControl('Back');
  await pressControl('Discard');
  expectHeading('Nothing tracked yet');
});

test('the settings screens render, and a backup restores', async () => {
  const { fileExchange } = await launchApp('denied');
  await pressControl('Settings');
  await pressControl(/^Allergens and ingredients to avoid/);
  await pressControl('Milk');
  await pressControl('Back');
  await pressControl(/^Privacy policy/);
  expectHeading('Stays on this device');
  await pressControl('Back');
  await pressControl('Dark');
  await pressControl(/^Create backup/);
  fileExchange.selectedText = fileExchange.temporaryFiles[0].text;
  await pressControl(/^Restore backup/);
  await pressControl('Merge');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('a notification tap opens its item from a cold start', async () => {
  const { keyValueStore, notificationScheduler } = await launchApp('denied');
  await addDatedItem('Yoghurt');
  screen.unmount();

  const services = { ...createFakeServices(), keyValueStore };
  services.notificationScheduler.tapNotification(notificationScheduler.getState().scheduled[0]);
  await renderApp(services);
  expectHeading('Edit item');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yoghurt');
});

test('reminders survive a second mount of the root, as when Android recreates the activity', async () => {
  const services = await launchApp('denied');
  screen.unmount();
  await renderApp(services);
  await addDatedItem('Yoghurt');
  expect(services.notificationScheduler.getState().scheduled).toHaveLength(2);

  services.device.setForeground(true);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(services.notificationScheduler.getState().scheduled).toHaveLength(2);
});

test('a render error shows the recovery screen, which reopens the app with its data', async () => {
  await launchApp('denied');
  jest.mocked(console.error).mockImplementation(() => undefined);
  const throwError = () => {
    throw new Error('Injected render error');
  };
  await jest.mocked(ScoreRing).withImplementation(throwError, () => submitBarcode(PUDDING.barcode));
  jest.mocked(console.error).mockClear();
  expectHeading('Something went wrong');

  await pressControl('Reopen Shelfpeek');
  await pressControl('History');
  await pressControl(/^Rice pudding/);
  expectHeading('Rice pudding');
});
