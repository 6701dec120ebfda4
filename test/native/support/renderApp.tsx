import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeServices } from '../../support/startStore';

/** The test renderer has no node handles. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = [console.error, console.warn].flatMap((method) => jest.mocked(method).mock.calls);
  [console.error, console.warn].forEach((method) => jest.mocked(method).mockRestore());
  jest.clearAllTimers();
  expect(messages.filter(([message]) => message !== EXPECTED_WARNING)).toEqual([]);
});

/** Browsers and the test renderer accept strings outside `Text`; phones do not. */
function listRawStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listRawStrings);
}

/** React commits only at the end of each `act`, and a commit can start further timers. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(100));
  expect(listRawStrings(screen.toJSON())).toEqual([]);
}

export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await flushUpdates();
}

/** Presses the last button, tab, radio button or checkbox with `name`, which is the topmost one. */
export async function pressControl(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(/button|tab|radio|checkbox/, { name }).at(-1));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function expectHeading(name: string | RegExp) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
