import * as Haptics from 'expo-haptics';

/** Haptics are decorative: a device without a vibration motor rejects, which needs no handling. */
function ignoreUnsupportedDevice(): void {}

/** For choices: chips, segments, switches and pickers. */
export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreUnsupportedDevice);
}

/** For stars and pins. */
export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreUnsupportedDevice);
}
