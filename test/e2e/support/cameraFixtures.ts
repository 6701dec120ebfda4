import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeCameraVideo, type PrintedSymbol, type VideoScene } from './cameraVideo';
import { getLaunchOptions } from './chromium';
import { test as base } from './fixtures';

/** Chromium opens the video whenever the camera starts, plays it from the first frame and loops it. */
interface FakeCamera {
  setVideo(scenes: VideoScene[]): Promise<void>;
  setStillImage(...symbols: PrintedSymbol[]): Promise<void>;
}

export const test = base.extend<{ camera: FakeCamera }, { cameraVideoPath: string }>({
  cameraVideoPath: [
    async ({ browserName }, runWorker) => {
      const directory = await mkdtemp(path.join(tmpdir(), `shelfpeek-${browserName}-camera-`));
      await runWorker(path.join(directory, 'camera.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraVideoPath }, runWorker) =>
      runWorker(getLaunchOptions([`--use-file-for-fake-video-capture=${cameraVideoPath}`])),
    { scope: 'worker' },
  ],
  camera: [
    async ({ cameraVideoPath }, runTest) => {
      const camera: FakeCamera = {
        setVideo: (scenes) => writeCameraVideo(cameraVideoPath, scenes),
        setStillImage: (...symbols) => camera.setVideo([{ symbols, seconds: 1 }]),
      };
      await camera.setStillImage();
      await runTest(camera);
    },
    { auto: true },
  ],
});
