import * as Haptics from 'expo-haptics';

// A device with no vibration motor rejects these, and nothing depends on them.
const quietly = (feedback) => () => feedback().catch(() => {});

export const tick = quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
export const buzzSaved = quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
export const buzzRefused = quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
