import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate: string) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set.`);
  return executablePath;
}

/** Launch options for the system's Chromium with a fake camera, in which only loopback host names resolve. */
export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      ...extraArguments,
    ],
  };
}
