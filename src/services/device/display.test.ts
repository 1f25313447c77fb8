import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { createDisplay } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { DEFAULT: 'DEFAULT', PORTRAIT_UP: 'PORTRAIT_UP' },
}));
jest.mock('react-native', () => ({ Dimensions: { get: jest.fn() } }));

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.get.mockReturnValue({ width: 844, height: 390 });
});

test('lets a phone rotate while landscape is allowed', () => {
  createDisplay().allowLandscape();

  expect(lockAsync).toHaveBeenLastCalledWith('DEFAULT');
});

test('returns a phone to portrait only when the last request has ended', () => {
  const display = createDisplay();
  const endFirstRequest = display.allowLandscape();
  const endSecondRequest = display.allowLandscape();

  endFirstRequest();
  expect(lockAsync).toHaveBeenLastCalledWith('DEFAULT');
  endSecondRequest();
  expect(lockAsync).toHaveBeenLastCalledWith('PORTRAIT_UP');
});

test('lets a tablet rotate from the start and never locks it', () => {
  Dimensions.get.mockReturnValue({ width: 820, height: 1180 });

  const endRequest = createDisplay().allowLandscape();
  endRequest();

  expect(lockAsync.mock.calls).toEqual([['DEFAULT'], ['DEFAULT'], ['DEFAULT']]);
});

test('ends only its own keep-awake request', () => {
  const display = createDisplay();
  const endFirstRequest = display.keepAwake();
  display.keepAwake();

  endFirstRequest();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
