import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { type DataSourceParam, loadData, type SkData, Skia } from '@shopify/react-native-skia';

import nebulaFile from '@assets/images/nebula.png';
import atlasFile from '@assets/images/star-atlas.png';

import type { Graphics } from './drawHelpers';

async function decode<T>(file: DataSourceParam, make: (data: SkData) => T | null): Promise<T> {
  const decoded = await loadData(file, make);
  if (decoded === null) throw new Error('A bundled image or font could not be decoded.');
  return decoded;
}

export async function loadGraphics(): Promise<Graphics> {
  const image = (file: DataSourceParam): Promise<Graphics['atlas']> =>
    decode(file, (data) => Skia.Image.MakeImageFromEncoded(data));
  const typeface = (file: DataSourceParam): Promise<Graphics['regular']> =>
    decode(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  const [atlas, nebula, regular, semibold] = await Promise.all([
    image(atlasFile),
    image(nebulaFile),
    typeface(IBMPlexMono_400Regular),
    typeface(IBMPlexMono_600SemiBold),
  ]);
  return { atlas, nebula, regular, semibold };
}
