import * as Haptics from 'expo-haptics';

export function playTapFeedback(): void {
  // A device without a vibration motor rejects the call; the tap works without feedback.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
