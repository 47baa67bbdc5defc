import { invalidInput } from "../refusal.js";

// An MP4 or MOV file is a row of boxes: a size, a four-letter type, and a body that may hold more
// boxes. Here a box is `{ type, start, bodyStart, end }`, with its `body` once that has been read.

const SHORT_HEADER = 8;
export const LONG_HEADER = 16;

export function damagedVideo() {
  return invalidInput("Il video è incompleto o danneggiato.");
}

/** The unsigned big-endian number of `length` bytes at `offset`. */
export function numberAt(bytes, offset, length = 4) {
  if (offset + length > bytes.length) throw damagedVideo();
  let number = 0;
  for (let index = offset; index < offset + length; index += 1) {
    number = number * 256 + bytes[index];
  }
  return number;
}

export function typeAt(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** The box whose header opens `bytes`. It is at `start` in the file, and must end by `limit`. */
export function parseBox(bytes, start, limit) {
  const shortSize = numberAt(bytes, 0);
  // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
  const isLong = shortSize === 1;
  const size = isLong ? numberAt(bytes, SHORT_HEADER, 8) : shortSize || limit - start;
  const bodyStart = start + (isLong ? LONG_HEADER : SHORT_HEADER);
  const end = start + size;
  if (end < bodyStart || end > limit) throw damagedVideo();
  return { type: typeAt(bytes, 4), start, bodyStart, end };
}

export function childrenOf({ body, bodyStart, end }) {
  const children = [];
  let start = bodyStart;
  while (start + SHORT_HEADER <= end) {
    const box = parseBox(body.subarray(start - bodyStart), start, end);
    children.push({ ...box, body: body.subarray(box.bodyStart - bodyStart, box.end - bodyStart) });
    start = box.end;
  }
  return children;
}

/** The box inside `parent` that has one of these types. */
export function requireChild(parent, ...types) {
  const child = childrenOf(parent).find(({ type }) => types.includes(type));
  if (!child) throw damagedVideo();
  return child;
}
