// In a browser, a gesture that activates cancels any other whose finger lies over its view, so
// the flight's buttons and the halves beneath them would cancel each other. This one never activates.
export {
  useManualGesture as useDragTouches,
  useManualGesture as useTapTouches,
} from 'react-native-gesture-handler';
