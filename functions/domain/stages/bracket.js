import { hasLeague } from "../competitions/competition.js";
import { firstMatchdayOfStage } from "../competitions/schedule.js";
import { ownResultsOf } from "../standings/standings.js";
import { followGroups } from "./groups.js";
import { followKnockOut } from "./knockOut.js";
import { contestNamesOf } from "./names.js";
import { placesOf, rowAt } from "./places.js";
import { contestsOf } from "./plan.js";
import { staysEmpty } from "./sides.js";
import { stageMatchKeyOf } from "./stageMatch.js";

const FOLLOWERS = { groups: followGroups, knockOut: followKnockOut };

/**
 * What a stage needs to know of the competition and of the stages before it. `tables` are by the id
 * of their group, which is null for the league's, and `outcomes` by that of their tie.
 */
function knownAtStart(ledger) {
  const { rules, plan } = ledger;
  const matches = Object.values(ledger.matches ?? {})
    .flatMap(({ stageMatch }) => stageMatch ?? [])
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const tables = new Map();
  if (hasLeague(rules)) {
    const table = placesOf(rules, ownResultsOf(ledger), plan.league);
    tables.set(null, { ...table, name: "Classifica", stageId: null });
  }
  return {
    rules,
    followsLeague: hasLeague(rules),
    names: contestNamesOf(plan),
    wantedPlaces: contestsOf(plan)
      .flatMap(({ sides }) => sides)
      .filter(({ type }) => type === "place"),
    matches: new Map(matches.map((match) => [stageMatchKeyOf(match), match])),
    tables,
    outcomes: new Map(),
  };
}

/** The tables in which a place that some side waits for is shared by teams level on all counts. */
function lotsToDraw({ tables, wantedPlaces }) {
  return [...tables].flatMap(([groupId, table]) => {
    const { name, stageId, levelIds } = table;
    const isWaitedFor = wantedPlaces.some(
      (side) => side.groupId === groupId && levelIds.includes(rowAt(table, side.place)?.teamId),
    );
    return isWaitedFor ? { type: "lots", id: groupId, stageId, name, teamIds: levelIds } : [];
  });
}

/** The ties and groups that would wait for ever for one of their sides. */
function vacanciesOf(plan, known) {
  return contestsOf(plan)
    .filter(({ id, keptTeamIds }) => !keptTeamIds && !known.outcomes.get(id)?.winnerId)
    .filter(({ sides }) => sides.some((side) => staysEmpty(side, known)))
    .map(({ id, stage, round }) => {
      const name = known.names.get(id);
      return { type: "vacancy", id, name, stageId: stage.id, roundId: round?.id ?? null };
    });
}

/** Whether `stored` has every value that `wanted` has, at any depth. */
function holds(stored, wanted) {
  if (wanted === null || typeof wanted !== "object") return stored === wanted;
  return Object.entries(wanted).every(([field, value]) => holds(stored?.[field], value));
}

/**
 * Works a competition's stages out from its ledger, which has a `plan`.
 * - `bracket` is what readers see, with the `tasks` that wait for the owner.
 * - `outdated` are the matches to make or change, each as its `fixture` and what is `stored` of it.
 * - `strays` are stored matches that the plan no longer has.
 */
export function followPlan(ledger) {
  const known = knownAtStart(ledger);
  const stages = ledger.plan.stages.map((stage, index) => {
    const { shown, ...work } = FOLLOWERS[stage.kind](stage, firstMatchdayOfStage(index), known);
    return { shown: { id: stage.id, name: stage.name, kind: stage.kind, ...shown }, ...work };
  });

  const fixtures = stages.flatMap((stage) => stage.fixtures).filter(({ day }) => day !== null);
  const wantedKeys = new Set(fixtures.map(stageMatchKeyOf));
  const strays = [...known.matches.values()].filter(
    (match) => !wantedKeys.has(stageMatchKeyOf(match)),
  );
  const tasks = [
    ...stages.flatMap((stage) => stage.tasks),
    ...lotsToDraw(known),
    ...vacanciesOf(ledger.plan, known),
    ...strays.map(({ id, stage, homeTeamId, awayTeamId }) => {
      return { type: "stray", id, name: stage.round, teamIds: [homeTeamId, awayTeamId] };
    }),
  ];
  return {
    bracket: {
      stages: stages.map((stage) => stage.shown),
      missingLeagueResults: known.tables.get(null)?.missingResults ?? 0,
      tasks,
      waitsFor: tasks.length > 0 ? ledger.rules.ownerId : null,
    },
    outdated: fixtures
      .map((fixture) => ({ fixture, stored: known.matches.get(stageMatchKeyOf(fixture)) }))
      .filter(({ fixture, stored }) => !holds(stored, fixture)),
    strays,
  };
}
