import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import Sound from 'react-native-sound';

import { playCupSound, playHaptic } from '../../src/platform/native/feedback';
import { setPlatformOs, type PlatformOs } from './setPlatformOs';

const mockPlayer = { play: jest.fn<(onEnd: () => void) => void>(), release: jest.fn() };

jest.mock('react-native-sound', () => ({
  __esModule: true,
  default: Object.assign(
    jest.fn(() => mockPlayer),
    { setCategory: jest.fn(), MAIN_BUNDLE: '/bundle' },
  ),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

function finishLoading(error: Error | null): void {
  jest.mocked(Sound).mock.lastCall?.[2]?.(error, {});
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('playCupSound', () => {
  it.each<[PlatformOs, boolean]>([
    ['ios', false],
    ['android', true],
  ])('on %s sets Ambient with mixWithOthers %s', (os, mixWithOthers) => {
    setPlatformOs(os);

    playCupSound();

    expect(Sound.setCategory).toHaveBeenCalledWith('Ambient', mixWithOthers);
  });

  it('releases the player only after playback ends', () => {
    playCupSound();
    finishLoading(null);
    expect(mockPlayer.release).not.toHaveBeenCalled();

    mockPlayer.play.mock.lastCall?.[0]();

    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('does not play a sound that failed to load', () => {
    playCupSound();
    finishLoading(new Error('Resource not found'));

    expect(mockPlayer.play).not.toHaveBeenCalled();
  });

  it('does not throw when the library throws', () => {
    jest.mocked(Sound.setCategory).mockImplementationOnce(() => {
      throw new Error('Audio session error');
    });

    expect(playCupSound).not.toThrow();
  });
});

describe('playHaptic', () => {
  it('uses a light impact on iOS', () => {
    setPlatformOs('ios');

    playHaptic();

    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  it('avoids the vibrator on Android, where the release has no VIBRATE permission', () => {
    setPlatformOs('android');

    playHaptic();

    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  it('handles a rejection', async () => {
    setPlatformOs('ios');
    jest.mocked(impactAsync).mockRejectedValueOnce(new Error('No haptic engine'));

    playHaptic();
    await Promise.resolve();

    expect(warn).toHaveBeenCalledTimes(1);
  });
});
