import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

export interface BrightnessService {
  /** Sets full brightness. Resolves with a function that restores the previous level. */
  raiseBrightness(): Promise<() => Promise<void>>;
}

export const deviceBrightness: BrightnessService = {
  async raiseBrightness() {
    const previousLevel = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
    // On Android a fixed level would keep overriding the system's adaptive brightness.
    return Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync
      : () => Brightness.setBrightnessAsync(previousLevel);
  },
};
