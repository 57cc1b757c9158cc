/** Two taps this close in time and in place are one double tap. A row is 44 high, so ticking down a list never is. */
export const DOUBLE_TAP = { ms: 400, points: 24 };

/** A phone's touch or a browser's click. */
interface Press {
  timeStamp: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; detail?: number };
}

let last: { x: number; y: number; at: number; repeater: unknown } | undefined;

/**
 * Notes a tap, and says whether it is the second of a double tap. Nothing may act on that one: the first has already
 * acted, and has often put something else under the finger. A control that is made to be tapped again and again
 * names itself as `repeater`.
 */
export function isSecondTap(event: Press | undefined, repeater?: unknown): boolean {
  const { pageX: x, pageY: y, timestamp, detail } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place, which a browser shows as a click count of 0.
  if (!event || x === undefined || y === undefined || detail === 0) return false;
  // The time of the touch itself, since the first tap's work can keep the second waiting.
  const at = timestamp ?? event.timeStamp;
  const follows = last && at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
  if (follows && (repeater === undefined || repeater !== last?.repeater)) return true;
  last = { x, y, at, repeater };
  return false;
}
