import { addDays } from "../time.js";

/** How many matchdays a group of `size` teams takes. */
export function matchdayCountOf(size, meetings) {
  return meetings * (size % 2 === 0 ? size - 1 : size);
}

/**
 * The matches in which all meet all, as `{ number, meeting, pair }`: the matchday, counted from 1,
 * and the home and the away team. Of three teams, each is at home once.
 */
export function roundRobinOf(teamIds, meetings) {
  const isEven = teamIds.length % 2 === 0;
  const pivot = isEven ? teamIds.at(-1) : null;
  const others = isEven ? teamIds.slice(0, -1) : teamIds;
  const matches = [];

  for (let index = 0; index < meetings * others.length; index += 1) {
    const turn = index % others.length;
    const meeting = Math.floor(index / others.length) + 1;
    const circle = [pivot, ...others.slice(turn), ...others.slice(0, turn)];
    for (let seat = 0; seat < circle.length / 2; seat += 1) {
      const pair = [circle[seat], circle.at(-1 - seat)];
      // The pivot never changes seat, so it alternates by turn.
      const isAway = ((seat === 0 ? turn : seat) + meeting) % 2 === 1;
      if (isAway) pair.reverse();
      if (!pair.includes(null)) matches.push({ number: index + 1, meeting, pair });
    }
  }
  return matches;
}

/** The date of matchday `number`. One that is left blank is a week after the one before. */
export function matchdayDateOf(dates, number) {
  if (number === 0) return { day: null, time: null };
  const { day, time } = dates[number - 1] ?? {};
  const previous = matchdayDateOf(dates, number - 1);
  return { day: day ?? (previous.day && addDays(previous.day, 7)), time: time ?? previous.time };
}
