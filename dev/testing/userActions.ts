import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, presses it, and lets the resulting writes finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(0));
}
