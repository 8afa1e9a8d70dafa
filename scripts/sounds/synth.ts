import { seededRandom } from '@/models/random';
import { FULL_TURN_RAD, smoothstep } from '@/models/scalar';

export const SAMPLE_RATE = 22050;

const sine = (hertz: number, sec: number, phase = 0): number =>
  Math.sin(FULL_TURN_RAD * (hertz * sec + phase));

function render(lengthSec: number, peak: number, wave: (sec: number) => number): number[] {
  const samples = Array.from({ length: Math.round(lengthSec * SAMPLE_RATE) }, (_, index) =>
    wave(index / SAMPLE_RATE),
  );
  const loudest = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

/**
 * Hertz and gain. A phone's speaker gives little below 400 Hz, and the loop plays at 0.8 at rest, so
 * the voices from 554 Hz carry the chord there. The low ones give it body on headphones.
 */
const CHORD = [
  [110, 0.6],
  [164.8, 0.45],
  [220, 0.45],
  [329.6, 0.35],
  [440, 0.35],
  [554.4, 0.5],
  [659.3, 0.5],
  [880, 0.32],
  [987.8, 0.18],
  [1318.5, 0.1],
] as const;

/** A chord on A over soft noise. Each wave has a whole number of cycles, so the loop has no seam. */
export function ambient(): number[] {
  const loopSec = 8;
  const fitToLoop = (hertz: number): number => Math.round(hertz * loopSec) / loopSec;
  const random = seededRandom(1);
  const chord = CHORD.flatMap(([hertz, gain], voice) => [
    { hertz: fitToLoop(hertz), gain, phase: random() },
    // A slightly sharp copy beats against each voice, so that it slowly swells and fades.
    { hertz: fitToLoop(hertz) + (1 + (voice % 3)) / loopSec, gain: 0.4 * gain, phase: random() },
  ]);
  const noise = Array.from({ length: 300 }, () => {
    const hertz = fitToLoop(300 * 2 ** (2.5 * random()));
    return { hertz, gain: 0.9 / Math.sqrt(hertz), phase: random() };
  });
  const waves = [...chord, ...noise];
  return render(loopSec, 0.6, (sec) =>
    waves.reduce((sum, { hertz, gain, phase }) => sum + gain * sine(hertz, sec, phase), 0),
  );
}

/** Noise and a fifth, both sweeping up two octaves. */
export function warp(): number[] {
  const lengthSec = 1.4;
  const random = seededRandom(2);
  const noiseWaves = Array.from({ length: 120 }, () => ({
    hertz: 220 * 2 ** (2 * random()),
    phase: random(),
  }));
  const growth = Math.log(4) / lengthSec;
  return render(lengthSec, 0.7, (sec) => {
    const swept = Math.expm1(growth * sec) / growth;
    const tone = 0.5 * sine(165, swept) + sine(330, swept) + 0.6 * sine(495, swept);
    const noise = noiseWaves.reduce(
      (sum, { hertz, phase }) => sum + 0.09 * sine(hertz, swept, phase),
      0,
    );
    return (tone + noise) * smoothstep(0, 0.25, sec) * smoothstep(lengthSec, 0.3, sec) ** 2;
  });
}

/** Three rising bells from the ambient chord. */
export function chime(): number[] {
  const lengthSec = 1.1;
  const bell = (hertz: number, sec: number): number =>
    smoothstep(0, 0.004, sec) *
    (Math.exp(-5 * sec) * sine(hertz, sec) + 0.25 * Math.exp(-11 * sec) * sine(2 * hertz, sec));
  return render(lengthSec, 0.8, (sec) => {
    const bells = bell(880, sec) + bell(1108.7, sec - 0.07) + bell(1318.5, sec - 0.14);
    return bells * smoothstep(lengthSec, lengthSec - 0.3, sec);
  });
}
