import { fireEvent } from '@testing-library/react-native';

import { touches } from './pilot';
import { settle } from './settle';

let spots = 0;
/** The stand-in has no layout. Unless a test says where a tap lands, it is far from every other. */
const freshSpot = () => ({ x: 1000 * ++spots, y: 0 });

const closest = (node, type) => (!node || node.type === type ? node : closest(node.parent, type));

/** The ways to work a control, each delivered as a phone delivers it. */
export const input = {
  /**
   * Puts a finger on a control, and returns what lifts it, after scrolling by `scrollPt`. As on
   * Android, a pan leaves touches to other gestures but none to a Pressable, and a scroll cancels
   * a Pressable but not a tap gesture.
   */
  async hold(control, { x, y } = freshSpot()) {
    const { tap } = control.props;
    if (tap) {
      const event = { absoluteX: x, absoluteY: y };
      await settle(() => tap.runOnJS && tap.onBegin(event));
      return (scrollPt = 0) =>
        settle(() => {
          if (!tap.runOnJS) return;
          if (scrollPt <= (tap.maxDistance ?? Infinity)) tap.onActivate(event);
          tap.onFinalize();
        });
    }
    if (touches.size > 0) return () => settle(() => undefined);
    const event = { nativeEvent: { pageX: x, pageY: y } };
    await fireEvent(control, 'pressIn', event);
    return async (scrollPt = 0) => {
      if (scrollPt === 0) await fireEvent(control, 'press', event);
      await settle(() => undefined);
    };
  },

  /**
   * Drags a swipeable row to the left. On Android, a scroll that has already started cancels the
   * swipe only if the list is gesture-handler's.
   */
  async dragRow(row, { isScrolling = false, from = freshSpot() } = {}) {
    const changedTouches = [{ pageX: from.x, pageY: from.y }];
    await fireEvent(row, 'touchStart', { nativeEvent: { changedTouches } });
    if (isScrolling && closest(row, 'ScrollGesture')) return;
    await settle(() => closest(row, 'Swipeable').props.onSwipeableOpenStartDrag());
    await settle(() => closest(row, 'Swipeable').props.onSwipeableWillOpen());
  },

  /** Android sends a keyboard's Enter, and TalkBack's double tap, as a click on a focusable view. */
  pressKey: ({ props }) => settle(() => props.focusable && props.onClick?.({ nativeEvent: {} })),

  /** iOS calls `onAccessibilityTap`. Without one, it touches the control's centre instead. */
  async voiceOverTap(control, centre) {
    const { onAccessibilityTap } = control.props;
    if (onAccessibilityTap) return settle(onAccessibilityTap);
    const lift = await input.hold(control, centre);
    await lift();
  },
};
