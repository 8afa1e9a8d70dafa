import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Does nothing on a device that cannot vibrate. */
export function vibrate(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
