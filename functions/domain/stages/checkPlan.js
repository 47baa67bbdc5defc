import { hasLeague } from "../competitions/competition.js";
import { seasonFaultOf } from "../match/dates.js";
import { invalidInput } from "../refusal.js";
import { hasNoRepeats } from "../schema.js";
import { contestNamesOf, sideLabelOf } from "./names.js";
import { contestsOf, plannedDaysOf, sideKeyOf } from "./plan.js";

// They all have an entry in one document, the competition's ledger.
export const MAX_STAGE_MATCHES = 600;

function matchCountOf({ sides, stage, round }) {
  return round?.rules.legs ?? (stage.meetings * sides.length * (sides.length - 1)) / 2;
}

function sideFaultOf(side, competition, earlierById) {
  if (side.type === "team") {
    return competition.teams[side.teamId] ? null : "una squadra non è iscritta alla competizione";
  }
  if (side.type !== "place") {
    return earlierById.get(side.tieId)?.round ? null : "dipende da una sfida che non la precede";
  }
  if (side.groupId === null) {
    const exists = hasLeague(competition) && side.place <= competition.teamIds.length;
    return exists ? null : `la classifica non ha una ${side.place}ª squadra`;
  }
  const group = earlierById.get(side.groupId);
  if (!group || group.round) return "dipende da un girone che non la precede";
  return side.place <= group.sides.length
    ? null
    : `${group.name} non ha una ${side.place}ª squadra`;
}

function contestFaultOf({ sides, keptTeamIds, round }, competition, earlierById) {
  if (round && keptTeamIds?.length > 2) return "una sfida ha due squadre";
  const usesPlaces =
    round?.pointsGap || [round?.host, round?.rules.ifLevel].includes("betterPlaced");
  const followsGroups = [...earlierById.values()].some((earlier) => !earlier.round);
  if (usesPlaces && !hasLeague(competition) && !followsGroups) {
    return "senza una classifica non c'è una meglio piazzata";
  }
  return sides.map((side) => sideFaultOf(side, competition, earlierById)).find(Boolean);
}

function requireEachSideOnce(plan, competition) {
  const seen = new Set();
  for (const { sides, stage, round } of contestsOf(plan)) {
    for (const side of sides) {
      // A team that was knocked out can be readmitted by name.
      const scope = side.type === "team" ? (round ?? stage) : stage;
      const key = `${scope.id} ${sideKeyOf(side)}`;
      if (seen.has(key)) {
        const name =
          competition.teams[side.teamId]?.name ?? sideLabelOf(side, contestNamesOf(plan));
        throw invalidInput(`${scope.name}: «${name}» compare due volte.`);
      }
      seen.add(key);
    }
  }
}

/** Refuses a plan, already parsed, that its competition cannot play. */
export function requirePlayablePlan(plan, competition) {
  const contests = contestsOf(plan);
  const rounds = plan.stages.flatMap((stage) => stage.rounds ?? []);
  const matchCount = contests.reduce((sum, contest) => sum + matchCountOf(contest), 0);
  if (matchCount > MAX_STAGE_MATCHES) {
    throw invalidInput(`Le fasi avrebbero ${matchCount} partite: al massimo ${MAX_STAGE_MATCHES}.`);
  }
  if (!hasNoRepeats([...plan.stages, ...rounds, ...contests].map(({ id }) => id))) {
    throw invalidInput("Due parti del tabellone hanno lo stesso identificativo.");
  }

  const earlierById = new Map();
  for (const contest of contests) {
    const fault = contestFaultOf(contest, competition, earlierById);
    if (fault) throw invalidInput(`${contestNamesOf(plan).get(contest.id)}: ${fault}.`);
    earlierById.set(contest.id, contest);
  }
  requireEachSideOnce(plan, competition);

  for (const day of plannedDaysOf(plan)) {
    const fault = seasonFaultOf(day, competition.season);
    if (fault) throw invalidInput(fault);
  }
}
