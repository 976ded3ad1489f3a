import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const CUP_SOUND_FILE_NAME = 'cup.wav';

/**
 * Each call has its own player, released at the end: Android ignores `play` during playback, and
 * iOS replays a retained player when an audio interruption ends.
 */
export function playCupSound(): void {
  try {
    // Ambient respects silent mode and keeps other audio playing. `mixWithOthers` is required for
    // that on Android; on iOS it adds a Bluetooth option that is invalid for this category.
    Sound.setCategory('Ambient', Platform.OS === 'android');
    const sound = new Sound(CUP_SOUND_FILE_NAME, Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        console.warn(`Loading "${CUP_SOUND_FILE_NAME}" failed.`, error);
        return;
      }
      sound.play(() => sound.release());
    });
  } catch (error) {
    console.warn(`Playing "${CUP_SOUND_FILE_NAME}" failed.`, error);
  }
}

export function playHaptic(): void {
  // Android's view haptics follow the system's touch feedback setting and need no permission.
  const haptic =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  haptic.catch((error: unknown) => console.warn('Playing the haptic failed.', error));
}
