import * as Haptics from 'expo-haptics';

// Haptics are best effort: a phone without a vibration motor rejects the call.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playSelectionHaptic(): void {
  ignoreFailure(Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
