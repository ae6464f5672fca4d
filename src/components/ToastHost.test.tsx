import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showErrorToast, showToast, ToastHost } from './ToastHost';

it.each([
  { kind: 'a success', showMessage: showToast, durationMs: 2500 },
  { kind: 'an error', showMessage: showErrorToast, durationMs: 6000 },
])('shows $kind for $durationMs ms', ({ showMessage, durationMs }) => {
  render(<ToastHost />);
  act(() => showMessage('Message'));
  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByRole('alert', { name: 'Message' })).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('announces a toast to screen readers', () => {
  render(<ToastHost />);
  act(() => showToast('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
