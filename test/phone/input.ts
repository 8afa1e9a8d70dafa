import { settle } from './settle';

let [spots, fingers] = [0, 0];
/** Unless a test says where a tap lands, it is far from every other. */
const freshSpot = () => ({ x: 1000 * ++spots, y: 0 });

export const closest = (node, isWanted) =>
  !node || isWanted(node) ? node : closest(node.parent, isWanted);

/** On Android a modal is a window of its own, whose gestures need a root inside it. */
const hasGestureRoot = (node) =>
  closest(node, ({ type }) => type === 'GestureRoot' || type === 'Modal').type === 'GestureRoot';

/** The ways to work a control, each delivered as a phone delivers it. */
export const input = {
  /**
   * Puts a finger on a control, and returns what lifts it after it has slid by `slidePt`. That
   * function's `now` lifts it without waiting for React.
   */
  async hold(control, { x, y } = freshSpot()) {
    const id = fingers++;
    const at = (slidePt) => ({ changedTouches: [{ id, absoluteX: x + slidePt, absoluteY: y }] });
    const { enabled, runOnJS } = control.props.tap;
    const isHeard = enabled && runOnJS && hasGestureRoot(control);
    await settle(() => isHeard && control.props.tap.onTouchesDown(at(0)));
    const now = (slidePt = 0) => {
      const { onTouchesMove, onTouchesUp } = control.props.tap;
      if (!isHeard) return;
      onTouchesMove(at(slidePt));
      onTouchesUp(at(slidePt));
    };
    return Object.assign((slidePt) => settle(() => now(slidePt)), { now });
  },

  /**
   * Drags a row to the left. On Android, a scroll that has already started stops the swipe only if
   * the list is gesture-handler's, and the system's Back gesture cancels the drag as it takes over.
   */
  async dragRow(row, { isScrolling = false, canceled = false, pt = 120, from = freshSpot() } = {}) {
    const { pan } = closest(row, ({ props }) => props.pan).props;
    await settle(() => pan.onBegin({ absoluteX: from.x, absoluteY: from.y }));
    if (isScrolling && closest(row, ({ type }) => type === 'ScrollGesture')) return;
    await settle(() => pan.onUpdate({ translationX: -pt }));
    await settle(() => pan.onDeactivate({ translationX: -pt, canceled }));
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
