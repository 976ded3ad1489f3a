import { nativeApplicationVersion } from 'expo-application';
import { AppState } from 'react-native';

import type { Device } from '../device';
import { playCupSound, playHaptic } from './feedback';
import { getPreferences } from './preferences';

/** Ignores iOS's `inactive` state, which Control Center and system prompts cause. */
function subscribeToForeground(listener: () => void): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
}

export const device: Device = {
  appVersion: nativeApplicationVersion ?? '',
  getTime: () => Date.now(),
  getPreferences,
  subscribeToForeground,
  playCupSound,
  playHaptic,
};
