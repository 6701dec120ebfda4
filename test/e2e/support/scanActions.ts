import type { Page } from '@playwright/test';
import { getButton, openApp } from './actions';

type ModeName = 'Check' | 'Add to home' | 'Use up';

export async function selectScanMode(page: Page, name: ModeName) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the app with the camera permission undecided, so that a test can prepare before its video starts. */
export async function openAppWithoutCamera(page: Page) {
  await page.context().clearPermissions();
  await openApp(page);
  await getButton(page, 'Turn on camera').waitFor();
}

export async function turnOnCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Turn on camera').click();
}

export async function setPageVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Records vibrations, wake locks and camera streams. Call it before the page loads. */
export async function spyOnDevice(page: Page, { cameraDelayMs = 0 } = {}) {
  await page.addInitScript((delayMs) => {
    const log = (window.deviceLog = { vibrations: [], tracks: [], wakeLockCount: 0 });
    // expo-haptics uses one pulse for an impact and several for an error.
    navigator.vibrate = (pattern) => log.vibrations.push(pattern.length === 1 ? 'scan' : 'alert');
    navigator.wakeLock.request = async () => {
      log.wakeLockCount += 1;
      return { release: () => (log.wakeLockCount -= 1) };
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      const stream = await getUserMedia(constraints);
      log.tracks.push(...stream.getTracks());
      return stream;
    };
  }, cameraDelayMs);
  return {
    getVibrations: () => page.evaluate(() => window.deviceLog.vibrations),
    getWakeLockCount: () => page.evaluate(() => window.deviceLog.wakeLockCount),
    getTrackStates: () => page.evaluate(() => window.deviceLog.tracks.map((track) => track.readyState)),
  };
}
