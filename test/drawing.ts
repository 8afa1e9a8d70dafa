import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { layoutFor } from '@bench/screens';

const data = (path) => Skia.Data.fromBytes(readFileSync(path));
const image = (name) => Skia.Image.MakeImageFromEncoded(data(`assets/images/${name}.png`));
const typeface = (weight) =>
  Skia.Typeface.MakeFreeTypeFaceFromData(
    data(`node_modules/@expo-google-fonts/ibm-plex-mono/${weight}/IBMPlexMono_${weight}.ttf`),
  );

/** The real images and fonts, read from disk since Jest has no asset loader. */
export const graphics = {
  atlas: image('star-atlas'),
  nebula: image('nebula'),
  regular: typeface('400Regular'),
  semibold: typeface('600SemiBold'),
};

export const setupWith = (settings = {}, motionScale = 1) => ({
  layout: layoutFor(),
  settings: { ...DEFAULT_SETTINGS, ...settings },
  motionScale,
});

/** Draws on black with real Skia, at `density` pixels a point. `at` reads a colour, in points. */
export function rasterise(size, draw, density = 1) {
  const [width, height] = [size.width * density, size.height * density];
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  canvas.scale(density, density);
  draw(canvas);
  const snapshot = surface.makeImageSnapshot();
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Uint8Array.from(snapshot.readPixels(0, 0, info));
  const png = Buffer.from(snapshot.encodeToBytes());
  snapshot.dispose();
  surface.dispose();
  const at = (x, y) => {
    const index = 4 * (Math.floor(y * density) * width + Math.floor(x * density));
    return [...bytes.subarray(index, index + 3)];
  };
  const totalLight = bytes.reduce((sum, value, index) => (index % 4 === 3 ? sum : sum + value), 0);
  return { png, at, totalLight };
}

/** The calls that `draw` makes on a canvas, in order. */
export function callsOf(draw) {
  const calls = [];
  const record =
    (name) =>
    (...args) =>
      void calls.push({ name, args });
  draw(new Proxy({}, { get: (_, name) => record(name) }));
  return calls;
}
