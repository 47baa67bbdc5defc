const MAX_SCALE = 5;

/** How a photo is shown: enlarged by `scale`, with its centre `x` and `y` from the frame's. */
export const WHOLE_PHOTO = { scale: 1, x: 0, y: 0 };

function keptInFrame(offset, photoLength, frameLength) {
  "worklet";
  const limit = Math.max(photoLength - frameLength, 0) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/** `frame` is `{ width, height }` with the `photoWidth` and `photoHeight` of the whole photo in it. */
export function dragged({ scale, x, y }, change, frame) {
  "worklet";
  return {
    scale,
    x: keptInFrame(x + change.x, frame.photoWidth * scale, frame.width),
    y: keptInFrame(y + change.y, frame.photoHeight * scale, frame.height),
  };
}

/** Zooms by `factor`, keeping what is under the fingers at `point` where it is. */
export function zoomed(view, factor, point, frame) {
  "worklet";
  const scale = Math.min(Math.max(view.scale * factor, 1), MAX_SCALE);
  const growth = scale / view.scale - 1;
  const change = {
    x: (view.x + frame.width / 2 - point.x) * growth,
    y: (view.y + frame.height / 2 - point.y) * growth,
  };
  return dragged({ scale, x: view.x, y: view.y }, change, frame);
}
