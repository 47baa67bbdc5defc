import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { capitalize, formatShortDay, partsOfDay } from "../../utils/dates.js";

const VENUE_LABELS = { home: "Casa", away: "Trasferta" };

/** One side's result with the home score first, for where both teams are named. */
export function formatResult(side, { gf, ga, extraTime, shootOut }) {
  const [homeScore, awayScore] = side === "home" ? [gf, ga] : [ga, gf];
  return formatFullScore({ homeScore, awayScore, extraTime, shootOut });
}

/** Beside only the opponent's name, an away win written as 1–2 would read as a defeat. */
export function scoreSeenFrom(side, { gf, ga, extraTime, shootOut }) {
  const turned = shootOut && { homeScore: shootOut.awayScore, awayScore: shootOut.homeScore };
  return { homeScore: gf, awayScore: ga, extraTime, shootOut: side === "home" ? shootOut : turned };
}

/** "2–1" for a win, at home or away. */
export function formatOwnResult(side, result) {
  return formatFullScore(scoreSeenFrom(side, result));
}

/** "3ª", as a team's place is said. */
export function formatPosition(position) {
  return `${position}ª`;
}

/** "18 ott" */
export function formatDayAndMonth(isoDay) {
  const { day, month } = partsOfDay(isoDay);
  return `${day} ${month.slice(0, 3)}`;
}

/** "Dom 18 ott · Casa" */
export function formatDayAndVenue({ day, side }, today) {
  return `${capitalize(formatShortDay(day, today))} · ${VENUE_LABELS[side]}`;
}
