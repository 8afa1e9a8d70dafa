import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { ASSET_PATIENCE_MS } from '@/constants/launch';
import { MESSAGES } from '@/constants/texts';
import { withTimeLimit } from '@/modules/time/withTimeLimit';

// Skia binds to CanvasKit when it is first imported, so the app loads second.
const launch = LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('@/components/App'))
  .then(({ App }) => registerRootComponent(App));

// The app replaces the message if it starts after all.
withTimeLimit(ASSET_PATIENCE_MS, launch).catch(() => {
  document.getElementById('launch-message')?.append(MESSAGES.launchFailed);
});
