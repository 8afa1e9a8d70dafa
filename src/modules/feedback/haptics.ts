import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Never awaited, and silent on a device that cannot vibrate. */
export function thump(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
