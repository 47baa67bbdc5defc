export const GOAL_BANDS = ["1–15", "16–30", "31–45+", "46–60", "61–75", "76–90+"];

const BAND_LENGTH = 15;

// Stoppage is stored apart from the minute, so 45+2' falls in the band of 45'.
function bandOf(minute) {
  const band = Math.ceil(minute / BAND_LENGTH) - 1;
  return Math.min(Math.max(band, 0), GOAL_BANDS.length - 1);
}

/** How many of some goals' minutes fall in each band, and how many are unknown. */
export function goalBandsOf(minutes) {
  const bands = minutes.filter((minute) => minute !== null).map(bandOf);
  return {
    counts: GOAL_BANDS.map((label, index) => bands.filter((band) => band === index).length),
    untimed: minutes.length - bands.length,
  };
}
