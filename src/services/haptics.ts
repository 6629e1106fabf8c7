import * as Haptics from 'expo-haptics';

/** For a save or a wear. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** For a deletion or the start of a selection. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}
