import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import pTimeout from 'p-timeout';

import { ASSET_TIMEOUT_MS } from '@/constants/launch';
import { MESSAGES } from '@/constants/texts';

// Skia binds to CanvasKit when it is first imported, so the app loads second.
const launch = LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('@/components/App'))
  .then(({ App }) => registerRootComponent(App));

// The development server bundles the app only when it is asked for, which can take minutes.
const milliseconds = __DEV__ ? Infinity : ASSET_TIMEOUT_MS;

// The app replaces the message if it starts after all.
pTimeout(launch, { milliseconds }).catch((cause) => {
  console.error(cause);
  document.getElementById('launch-message')?.append(MESSAGES.launchFailed);
});
