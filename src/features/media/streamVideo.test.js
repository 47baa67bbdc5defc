import { setImmediate as settle } from "node:timers/promises";
import { HOUR } from "../../../functions/domain/time.js";
import { aVideoPlayer } from "../../../tests/support/videoPlayer.js";
import { streamVideo } from "./streamVideo.js";

async function aStreamAtSecond(currentTime) {
  const player = aVideoPlayer();
  const clock = { time: 0 };
  const onError = jest.fn();
  const fetchUrl = jest.fn().mockResolvedValueOnce("first").mockResolvedValueOnce("second");
  const stream = streamVideo(player, { fetchUrl, onError, now: () => clock.time });
  await settle();
  player.emit("timeUpdate", { currentTime });

  async function become(status) {
    player.emit("statusChange", { status });
    await settle();
  }
  return { ...stream, player, clock, fetchUrl, onError, become };
}

test.each(["error", "loading"])(
  "a player in status %s on an expired address goes on from the same second",
  async (status) => {
    const { player, clock, become } = await aStreamAtSecond(3700);
    clock.time = HOUR;

    await become(status);

    expect(player).toMatchObject({ source: { uri: "second" }, currentTime: 3700, playing: true });
  },
);

test("waiting for data on a fresh address changes nothing", async () => {
  const { player, become } = await aStreamAtSecond(30);

  await become("loading");

  expect(player.source).toEqual({ uri: "first" });
});

test("a failure on a fresh address is shown", async () => {
  const { onError, become } = await aStreamAtSecond(30);

  await become("error");

  expect(onError.mock.calls[0][0].message).toMatch("La riproduzione si è interrotta.");
});

test("a retry goes on from the same second", async () => {
  const { player, retry, become } = await aStreamAtSecond(30);
  await become("error");

  await retry();

  expect(player).toMatchObject({ source: { uri: "second" }, currentTime: 30, playing: true });
});

test("a renewal that the server refuses is shown", async () => {
  const { clock, fetchUrl, onError, become } = await aStreamAtSecond(3700);
  const refusal = new Error("refunded");
  fetchUrl.mockReset().mockRejectedValue(refusal);
  clock.time = HOUR;

  await become("error");

  expect(onError).toHaveBeenCalledWith(refusal);
});
