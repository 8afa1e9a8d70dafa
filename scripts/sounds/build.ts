import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import type { SoundName } from '@/modules/feedback/players';

import { ambient, chime, SAMPLE_RATE, warp } from './synth';

const SYNTHESISERS: Record<SoundName, () => number[]> = { ambient, warp, chime };

for (const [name, synthesise] of Object.entries(SYNTHESISERS)) {
  const wave = new WaveFile();
  const samples = synthesise().map((sample) => Math.round(sample * 0x7fff));
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
  console.log(`Wrote assets/sounds/${name}.wav`);
}
