import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { SPARE_NAME } from '@/constants/storage';

import type { Slot } from './slot';

/** iOS backs up documents and not the cache. Android's backup is off for the whole app. */
const spareFile = (extension: 'json' | 'tmp'): File =>
  new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, `${SPARE_NAME}.${extension}`);

/** A move deletes its destination first, so one that is cut short leaves only the temporary file. */
const existingFiles = (): File[] =>
  [spareFile('json'), spareFile('tmp')].filter(({ exists }) => exists);

export const spareSlot: Slot = {
  read: async () => existingFiles()[0]?.text() ?? null,
  async write(text) {
    if (text === null) return existingFiles().forEach((file) => file.delete());
    const temporary = spareFile('tmp');
    await temporary.write(text);
    await temporary.move(spareFile('json'), { overwrite: true });
  },
};
