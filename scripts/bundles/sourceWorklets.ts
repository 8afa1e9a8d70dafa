/** The plugin names a worklet `[function_][library_]fileTs1`, and its text starts with that name. */
const WORKLET_TEXT = /function ([\w$]+(?:Ts|Js)x?\d+)\(/g;
const OF_A_LIBRARY = /(^|_)(reactNative(Worklets|Reanimated|GestureHandler)|[sS]hopify)_/;

/** The worklets that a bundle holds as text for the phone to evaluate, by whose they are. */
export function sourceWorklets(code: Buffer): Record<'app' | 'libraries', string[]> {
  // Hermes stores a string as UTF-16 if any character in it is outside ASCII.
  const text = code.toString('latin1').replaceAll('\0', '');
  const names = [...text.matchAll(WORKLET_TEXT)].map(([, name]) => name!);
  return {
    app: names.filter((name) => !OF_A_LIBRARY.test(name)),
    libraries: names.filter((name) => OF_A_LIBRARY.test(name)),
  };
}
