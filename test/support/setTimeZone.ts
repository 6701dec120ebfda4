import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Only the real one resets the time zone of Date and Intl.
const realEnvironment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Changes the time zone of the process until the end of the test. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}
