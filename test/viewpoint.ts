import { START_CAMERA } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { PORTRAIT } from '@bench/screens';

export const viewpointOf = (camera = START_CAMERA, { viewport } = PORTRAIT) => ({
  position: camera.position,
  axes: axesOf(camera.orientation),
  viewport,
});
