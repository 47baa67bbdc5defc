import { ADDRESS_LIFETIMES } from "../../../functions/domain/shop/media.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { MINUTE } from "../../../functions/domain/time.js";

const ADDRESS_IS_OLD_AFTER = ADDRESS_LIFETIMES.video - MINUTE;
const PLAYBACK_FAILED = "La riproduzione si è interrotta. Controlla la connessione e riprova.";

/**
 * Plays a video whose address expires. When the player fails or waits for data on an old address,
 * it is given a new one and goes on from where it was. Returns `{ retry, stop }`.
 */
export function streamVideo(player, { fetchUrl, onError, now = Date.now }) {
  let signedAt = now();
  let position = 0;
  let isLoading = false;
  let isStopped = false;

  function fail(error) {
    isLoading = false;
    if (!isStopped) onError(error);
  }

  async function load() {
    isLoading = true;
    signedAt = now();
    try {
      const uri = await fetchUrl();
      if (!isStopped) await player.replaceAsync({ uri });
      if (isStopped) return;
      player.currentTime = position;
      player.play();
      isLoading = false;
    } catch (error) {
      fail(error);
    }
  }

  function followStatus({ status }) {
    const isStuck = status === "error" || status === "loading";
    if (isStuck && now() - signedAt > ADDRESS_IS_OLD_AFTER) {
      position = player.currentTime || position;
      load();
    } else if (status === "error") {
      fail(notPossibleNow(PLAYBACK_FAILED));
    }
  }

  // A player that has failed may forget its position.
  function followTime({ currentTime }) {
    if (!isLoading && currentTime > 0) position = currentTime;
  }

  player.timeUpdateEventInterval = 1;
  const subscriptions = [
    player.addListener("statusChange", followStatus),
    player.addListener("timeUpdate", followTime),
  ];
  load();

  function stop() {
    isStopped = true;
    for (const subscription of subscriptions) subscription.remove();
  }

  return { retry: load, stop };
}
