import { invalidInput, Refusal } from "../refusal.js";
import { nameKey, wordsOf } from "../search.js";
import { USUAL_EXTRA_PERIOD } from "../match/tie.js";
import { contestNamesOf } from "../stages/names.js";
import { contestsOf, sideKeyOf, withItem } from "../stages/plan.js";
import { standInTypeOf } from "./clubs.js";
import { inOrderOfDays, nearestFirst, pairKeyOf } from "./pairs.js";

/** What a stage's match is known by, even before the plan has made it. */
export function legIdOf({ id, tie }) {
  return tie ? `${tie.id}-${tie.leg}` : id;
}

function tieKeyOf(name) {
  const words = wordsOf(name.replace(/\d+/g, " $& "));
  return words
    .filter((word) => !/^(a|di|del|della|finale)$/.test(word))
    .sort()
    .join(" ");
}

/** The tie meant by "Vincente Aurora-Borgo", "Vincente semifinale 1" or "Vincente gara 3". */
function tieIdNamedBy(standIn, { stages, placed, matches }) {
  const name = standIn.replace(/^\p{L}+\.? ?/u, "");
  const played = matches.map(({ tie, homeTeam, awayTeam }) => {
    return { tie, home: homeTeam.name, away: awayTeam.name };
  });
  const ofTeams = [...placed, ...played].find(({ home, away }) =>
    [home, away].every((team) => nameKey(name).includes(nameKey(team))),
  );
  const firstLegs = placed
    .filter(({ tie }) => tie?.leg === 1)
    .sort((one, other) => one.row - other.row);
  const numbered = firstLegs[name.match(/^(?:gara|partita) (?:n\.? ?)?(\d+)$/i)?.[1] - 1];
  const named = [...contestNamesOf({ stages })].find(([, own]) => tieKeyOf(own) === tieKeyOf(name));

  const tieId = (ofTeams ?? numbered)?.tie?.id ?? named?.[0];
  if (!tieId)
    throw invalidInput(`«${standIn}»: non trovo questa sfida. Scrivi le sue due squadre.`);
  return tieId;
}

function sidesOf(row, draw) {
  return ["home", "away"].map((side) => {
    const type = standInTypeOf(row[side]);
    if (!type) return { type: "team", teamId: row[`${side}TeamId`] };
    return { type, tieId: tieIdNamedBy(row[side], draw) };
  });
}

/** A played match that a later row turns round is the first leg of that row. */
function storedMatchOf(row, { matches, placed }) {
  const isOtherLeg = (match) =>
    match.homeTeamId !== row.homeTeamId &&
    (row.half === "return" || (match.status === "finished" && row.day > match.day));
  const fitting = matches
    .filter((match) => pairKeyOf(match) === pairKeyOf(row) && !isOtherLeg(match))
    .filter((match) => !placed.some(({ id }) => id === legIdOf(match)));
  const sameWay = fitting.filter(({ homeTeamId }) => homeTeamId === row.homeTeamId);
  return nearestFirst(sameWay.length > 0 ? sameWay : fitting, row)[0];
}

/** The planned tie that these sides are, or will turn out to be. */
function plannedTieOf(row, sides, stages) {
  const ties = contestsOf({ stages }).filter(({ round }) => round);
  const mayBe = (planned, side) =>
    sideKeyOf(planned) === sideKeyOf(side) ||
    (side.type === "team" &&
      ties.some(
        ({ id, sides: own }) => id === planned.tieId && own.some((one) => mayBe(one, side)),
      ));
  const fitting = ties.filter(({ sides: [first, second] }) =>
    [0, 1].some((index) => mayBe(first, sides[index]) && mayBe(second, sides[1 - index])),
  );
  return fitting.find(({ round }) => round.name === row.round) ?? fitting[0];
}

function newTieOf(row, sides, { stages, stageName, idOf }) {
  const isNamed = ({ name }) => name === row.round;
  const ownStage = { id: idOf("stage"), name: stageName, kind: "knockOut", rounds: [] };
  const stage =
    stages.find(({ rounds }) => rounds?.some(isNamed)) ??
    stages.find(({ id }) => id === ownStage.id) ??
    ownStage;
  const rules = { legs: 1, extraPeriodLength: null, ifLevel: "shootOut" };
  const ownRound = { id: idOf("round", row.round), name: row.round, rules, dates: [], ties: [] };
  const id = idOf("tie", row.round, ...sides.map(sideKeyOf).sort());
  return { id, sides, stage, round: stage.rounds.find(isNamed) ?? ownRound };
}

/** The stages with a tie in its round, which takes any date, leg or extra time that it lacked. */
function withLeg(stages, { stage, round, ...tie }, row, leg) {
  const dates = [...round.dates];
  // A match that exists at once takes its own row's time, which may be none.
  const time = row.homeTeamId && row.awayTeamId ? null : row.time;
  if (!dates[leg - 1]?.day) dates[leg - 1] = { day: row.day, time };
  const rules = {
    ...round.rules,
    ...((leg === 2 || row.half === "first") && { legs: 2 }),
    ...(row.extraTime && {
      extraPeriodLength: round.rules.extraPeriodLength ?? USUAL_EXTRA_PERIOD,
    }),
  };
  const changed = { ...round, dates, rules, ties: withItem(round.ties, tie) };
  return withItem(stages, { ...stage, rounds: withItem(stage.rounds, changed) });
}

/** Gives the row with its `id` and `tie`, and adds to the `draw` what it needs. */
function place(row, draw) {
  const stored = storedMatchOf(row, draw);
  if (stored) return { ...row, id: legIdOf(stored), tie: stored.tie };
  if (row.isOfGroup) throw invalidInput("I gironi di una coppa si creano prima in «Fasi».");
  if (row.day === null) throw invalidInput("Non è nel tabellone: per aggiungerla serve la data.");

  const sides = sidesOf(row, draw);
  const planned = plannedTieOf(row, sides, draw.stages);
  const tie = planned ?? newTieOf(row, sides, draw);
  const legs = [
    ...draw.placed,
    ...draw.matches.filter((match) => pairKeyOf(match) === pairKeyOf(row)),
  ];
  const leg = row.half === "return" || legs.some((other) => other.tie?.id === tie.id) ? 2 : 1;
  const id = legIdOf({ tie: { id: tie.id, leg } });
  const placed = { ...row, id, tie: { id: tie.id, leg } };
  if (draw.placed.some((other) => other.id === id)) throw invalidInput("La partita è ripetuta.");
  if (!planned && draw.wasRemoved(placed)) return { ...placed, isRemoved: true };
  if (!planned && leg === 2) throw invalidInput("Manca la partita di andata.");

  draw.stages = withLeg(draw.stages, tie, row, leg);
  return { ...placed, plannedDay: planned?.round.dates[leg - 1]?.day };
}

/**
 * Finds the leg that each row of a cup or a play-off is, among the stored `matches` and the plan's
 * `stages`. Gives the `rows` in order of play, and the `stages` with the ties that they lacked.
 */
export function planTies(rows, { stages, matches, stageName, idOf, wasRemoved }) {
  const draw = { stages, matches, stageName, idOf, wasRemoved, placed: [] };
  for (const row of inOrderOfDays(rows)) {
    try {
      draw.placed.push(row.fault ? row : place(row, draw));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      draw.placed.push({ ...row, fault: error.message });
    }
  }
  return { rows: draw.placed, stages: draw.stages };
}
