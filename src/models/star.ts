/** One record of the bundled catalog. */
export interface Star {
  /** The Hipparcos number. */
  readonly id: number;
  readonly name: string | null;
  /** Parsecs from the Sun: x toward right ascension 0, z toward the north pole. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Apparent magnitude from the Sun. */
  readonly mag: number;
  /** The B−V colour index. */
  readonly ci: number | null;
  readonly spect: string | null;
  readonly r: number;
  readonly g: number;
  readonly b: number;
}
