import { START_CAMERA } from '@/models/camera';
import * as measures from '@bench/chase/measures';
import { PORTRAIT } from '@bench/screens';

export const viewpointOf = (camera = START_CAMERA, layout = PORTRAIT) =>
  measures.viewpointOf({ camera }, layout);
