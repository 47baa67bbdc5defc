import { ticksFor } from "../../components/charts/geometry.js";
import { formatCount, METRICS } from "../../football/players/metrics.js";
import { formatRating } from "../../football/ratings/ratingLook.js";
import {
  formatDayAndMonth,
  formatDayAndVenue,
  formatOwnResult,
} from "../../football/results/labels.js";
import { countOf } from "../../utils/numbers.js";

const NO_LINEUPS = "Serve almeno una partita con la formazione.";

function minutesIn(tally) {
  return tally.matchesWithoutLineup ? null : (tally.minutes ?? 0);
}

const MATCH_TRENDS = [
  {
    title: "Voto",
    valueIn: (tally) => tally.ratings[0] ?? null,
    formatValue: formatRating,
    scale: { atLeast: [5, 7], smallestStep: 1 },
    emptySentence: "In questa stagione non ha ricevuto voti.",
  },
  {
    title: "Minuti",
    mark: "bars",
    valueIn: minutesIn,
    formatValue: formatCount,
    scale: { atLeast: [0, 90], smallestStep: 30 },
    emptySentence: NO_LINEUPS,
  },
  {
    title: "Gol",
    mark: "bars",
    valueIn: (tally) => tally.goals ?? 0,
    formatValue: formatCount,
    scale: { atLeast: [0, 2], smallestStep: 1 },
  },
];

function seasonTrend(metric, trend) {
  return { metric, title: METRICS[metric].label, formatValue: METRICS[metric].format, ...trend };
}

const SEASON_TRENDS = [
  seasonTrend("goalsPerMatch", {
    scale: { atLeast: [0, 0.4], smallestStep: 0.1 },
    emptySentence: NO_LINEUPS,
  }),
  seasonTrend("minutes", {
    mark: "bars",
    scale: { atLeast: [0, 90], smallestStep: 30 },
    emptySentence: NO_LINEUPS,
  }),
  seasonTrend("averageRating", {
    scale: { atLeast: [5.5, 7], smallestStep: 0.5 },
    emptySentence: "La media voto compare dopo 3 partite con voto nella stessa stagione.",
  }),
];

function chartOf({ title, mark, formatValue, emptySentence, scale }, axisTitle, points) {
  const values = points.map(({ value }) => value);
  const ticks = ticksFor(values, scale);
  return { title, mark, formatValue, emptySentence, axisTitle, points, ticks };
}

function matchPointOf({ day, opponent, side, result }, today) {
  return {
    label: formatDayAndMonth(day),
    name: opponent.name,
    detail: `${formatDayAndVenue({ day, side }, today)} · ${formatOwnResult(side, result)}`,
  };
}

/** The props of a TrendChart for each figure that is followed match by match. */
export function matchChartsOf(matches, today) {
  return MATCH_TRENDS.map((trend) => {
    const points = matches.map((match) => {
      return { ...matchPointOf(match, today), value: trend.valueIn(match.tally) };
    });
    return chartOf(trend, "Partita", points);
  });
}

/** The props of a TrendChart for each figure that is followed season by season. */
export function seasonChartsOf(seasons) {
  return SEASON_TRENDS.map((trend) => {
    const points = seasons.map(({ season, figures }) => ({
      label: season.slice(2),
      name: `Stagione ${season}`,
      detail: `${countOf(figures.appearances ?? 0, "partita", "partite")} con formazione`,
      value: figures[trend.metric],
    }));
    return chartOf(trend, "Stagione", points);
  });
}
