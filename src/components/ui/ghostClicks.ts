import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser follows a touch with a click. See the web twin. */
export const stopGhostClicks: Ref<ComponentRef<typeof View>> = null;
