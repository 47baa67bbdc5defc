import { correctedOffset } from "./phoneTime.js";

test("a slow call does not shift a phone that has the right time", () => {
  expect(correctedOffset(0, { sentAt: 1000, serverTime: 26000, repliedAt: 27000 })).toBe(0);
});

test("a quick call narrows the offset that a slow one gave", () => {
  expect(correctedOffset(40000, { sentAt: 1000, serverTime: 61100, repliedAt: 1200 })).toBe(59900);
});

test("the offset goes once the phone's clock is put right", () => {
  expect(correctedOffset(-60000, { sentAt: 1000, serverTime: 1000, repliedAt: 1000 })).toBe(0);
});
