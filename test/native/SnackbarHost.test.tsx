import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SnackbarHost, useShowSnackbar } from '../../src/components/SnackbarHost';

jest.useFakeTimers();

function showMessage(message: string) {
  const { result } = renderHook(useShowSnackbar, { wrapper: SnackbarHost });
  act(() => result.current({ message }));
}

test('a message is displayed above the keyboard', () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: 336 }));
  showMessage('Removed Bananas');
  expect(screen.root).toHaveStyle({ bottom: 336 + 86 });
});

test('a message is announced, on iOS at a priority that a screen change cannot interrupt', () => {
  showMessage('Item deleted');
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  if (Platform.OS === 'android') expect(announceForAccessibility).toHaveBeenLastCalledWith('Item deleted');
  else expect(announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Item deleted', { priority: 'high' });
});
