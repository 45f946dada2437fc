import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it('plays a tick as a selection on iOS and as a clock tick on Android', () => {
  deviceHaptics.playEffect('tick');

  expect({
    selection: jest.mocked(selectionAsync).mock.calls,
    android: jest.mocked(performAndroidHapticsAsync).mock.calls,
  }).toEqual(
    Platform.select({
      ios: { selection: [[]], android: [] },
      android: { selection: [], android: [['clock-tick']] },
    }),
  );
});
