/** Something that happened in a frame, which is sent to the JavaScript thread at once. */
export type GameEvent = 'collected' | 'warpEntered';
