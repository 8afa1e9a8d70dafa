import { useKeepAwake } from 'expo-keep-awake';

/** Holds the screen on for as long as it is mounted. */
export function WhileFlying(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
