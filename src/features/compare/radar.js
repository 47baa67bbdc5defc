import { readingOf } from "../../football/players/metrics.js";
import { areGoalkeepers } from "./contenders.js";

// `from` is the centre and `to` the rim.
const GOALS_AXIS = { metric: "goalsPer90", label: "Gol", from: 0, to: 1 };
const CLEAN_SHEETS_AXIS = { metric: "cleanSheetShare", label: "Imbattibilità", from: 0, to: 100 };
const SHARED_AXES = [
  { metric: "averageRating", label: "Voto", from: 5, to: 7.5 },
  { metric: "winShare", label: "Vittorie", from: 0, to: 100 },
  { metric: "fairPlayShare", label: "Correttezza", from: 0, to: 100 },
  { metric: "startShare", label: "Titolare", from: 0, to: 100 },
  { metric: "minutes", label: "Minuti", from: 0, to: 90 },
];

function stretchedToFit(axis, allFigures) {
  const values = allFigures.map((figures) => figures[axis.metric]).filter((one) => one !== null);
  return { ...axis, from: Math.min(axis.from, ...values), to: Math.max(axis.to, ...values) };
}

/**
 * The radar of some `contenders`, each `{ player, figures }`. A scale stretches to take a value that
 * lies beyond it, so the minutes' rim is whoever played more.
 */
export function radarOf(contenders) {
  const allFigures = contenders.map(({ figures }) => figures);
  const axes = [areGoalkeepers(contenders) ? CLEAN_SHEETS_AXIS : GOALS_AXIS, ...SHARED_AXES].map(
    (axis) => stretchedToFit(axis, allFigures),
  );
  const series = contenders.map(({ player, figures }) => {
    const shares = axes.map(({ metric, from, to }) =>
      figures[metric] === null ? null : (figures[metric] - from) / (to - from),
    );
    return { name: player.name, shares };
  });
  return { axes, series };
}

export function spokenRadarOf(contenders, axes) {
  function describe({ player, figures }) {
    const readings = axes.map(({ metric }) => readingOf(figures, metric));
    return `${player.name}: ${readings.map(({ label, value }) => `${label} ${value}`).join(", ")}.`;
  }
  return `Radar. ${contenders.map(describe).join(" ")}`;
}
