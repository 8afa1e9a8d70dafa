import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia binds to CanvasKit when it is first imported, so the app loads second.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('@/components/App'))
  .then(({ App }) => registerRootComponent(App));
