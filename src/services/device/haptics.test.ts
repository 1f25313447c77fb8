import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

test.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['error', notificationAsync, ['error']],
])('plays %s feedback', (feedback, nativeFunction, expectedArguments) => {
  haptics.playFeedback(feedback);

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
