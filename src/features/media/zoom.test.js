import { dragged, WHOLE_PHOTO, zoomed } from "./zoom.js";

const FRAME = { width: 400, height: 600, photoWidth: 400, photoHeight: 300 };

test("what is under the fingers stays there as the photo grows", () => {
  expect(zoomed(WHOLE_PHOTO, 3, { x: 300, y: 350 }, FRAME)).toEqual({ scale: 3, x: -200, y: -100 });
});

test("a photo cannot be dragged past its edges", () => {
  const view = dragged({ scale: 3, x: 0, y: 0 }, { x: 999, y: 999 }, FRAME);

  expect(view).toEqual({ scale: 3, x: 400, y: 150 });
});

test("pinching in ends on the whole photo", () => {
  expect(zoomed({ scale: 3, x: 400, y: 150 }, 0.1, { x: 400, y: 600 }, FRAME)).toEqual(WHOLE_PHOTO);
});
