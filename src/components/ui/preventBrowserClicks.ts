import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser follows a touch or a key with a click. See the `.web.ts` file. */
export const preventBrowserClicks: Ref<ComponentRef<typeof View>> = null;
