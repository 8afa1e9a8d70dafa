import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 8920 });

// CanvasKit is loaded outside Jest's sandbox, and accepts only its own realm's arrays of colours.
const { Shader, Matrix } = global.CanvasKit;
const { MakeRadialGradient } = Shader;
const OuterArray = Matrix.identity().constructor;
Shader.MakeRadialGradient = (centre, radius, colors, ...rest) =>
  MakeRadialGradient(centre, radius, OuterArray.from(colors), ...rest);
