/** Something that happened in a frame, which the JavaScript thread should hear of at once. */
export type GameEvent = 'collected' | 'warpEntered';
