import { EventEmitter } from "node:events";

/** The part of expo-video's player that the app uses. A test sends its events with `emit`. */
export function aVideoPlayer() {
  const events = new EventEmitter();
  const player = {
    source: null,
    currentTime: 0,
    playing: false,
    emit: (name, event) => events.emit(name, event),

    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },

    async replaceAsync(source) {
      Object.assign(player, { source, currentTime: 0, playing: false });
    },

    play() {
      player.playing = true;
    },
  };
  return player;
}
