export const DOUBLE_TAP_TIME = 400;
// More than a thumb drifts, and less than the distance between two controls.
const DOUBLE_TAP_DISTANCE = 32;

/** Whether two touches, each `{ x, y, at }`, are one double tap. A mouse counts its own clicks. */
export function isDoubleTap(first, second) {
  if (second.isSingleClick) return false;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.at - first.at < DOUBLE_TAP_TIME && distance < DOUBLE_TAP_DISTANCE;
}
