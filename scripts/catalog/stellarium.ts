import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const STAR_FILES = ['stars_0_0v0_8.cat', 'stars_1_0v0_8.cat', 'stars_2_0v0_8.cat'];
const HEADER_BYTES = 32;
const RECORD_BYTES = 28;

export interface Measurement {
  readonly parallaxMas: number;
  readonly spect: string | null;
  readonly mag: number;
}

export interface ListedName {
  readonly hip: number;
  readonly name: string;
  readonly references: readonly number[];
}

function* readStarFile(file: Buffer, spectralTypes: string[]): Generator<[number, Measurement]> {
  const header = (field: number): number => file.readInt32LE(4 * field);
  const zoneCountBytes = 4 * 20 * 4 ** header(4);
  for (let at = HEADER_BYTES + zoneCountBytes; at < file.length; at += RECORD_BYTES) {
    yield [
      file.readUIntLE(at, 3),
      {
        mag: (header(5) + (header(6) * file.readUInt8(at + 13)) / header(7)) / 1000,
        spect: spectralTypes[file.readUInt16LE(at + 14)]?.trim() || null,
        parallaxMas: file.readInt32LE(at + 24) / 100,
      },
    ];
  }
}

/** By Hipparcos number. A number with several records takes the brightest. */
export function readMeasurements(dataFolder: string): Map<number, Measurement> {
  const read = (file: string): Buffer => readFileSync(join(dataFolder, 'stars/default', file));
  const spectralTypes = read('stars_hip_sp_0v0_4.cat').toString().split('\n');
  const measurements = new Map<number, Measurement>();
  for (const file of STAR_FILES) {
    for (const [hip, measurement] of readStarFile(read(file), spectralTypes)) {
      if (measurement.mag < (measurements.get(hip)?.mag ?? Infinity)) {
        measurements.set(hip, measurement);
      }
    }
  }
  return measurements;
}

/** In the order listed. */
export function readNames(dataFolder: string): ListedName[] {
  const text = readFileSync(join(dataFolder, 'skycultures/western/star_names.fab'), 'utf8');
  const lines = text.matchAll(/^ *(\d+)\|_\("([^"]+)"\) *([\d,]*)/gm);
  return Array.from(lines, ([, hip, name = '', references = '']) => ({
    hip: Number(hip),
    name,
    references: references.split(',').filter(Boolean).map(Number),
  }));
}
