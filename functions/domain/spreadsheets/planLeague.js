import { fixtureKeyOf, isLeagueMatchday } from "../competitions/schedule.js";
import { NO_EXTRA_TIME, NO_SHOOT_OUT } from "../match/deciders.js";
import { DELETED, judgeNew, judgeStored, stepOf, withFaultFound, wrong } from "./calendarSteps.js";
import { settleMatchdays } from "./matchdays.js";
import { insistsOn } from "./questions.js";
import { factsOfRow, formerEntriesOf } from "./rowFacts.js";

const WHICH_HALF =
  "Le due squadre si incontrano più volte: indica la data, o se è andata o ritorno.";

const sidesKeyOf = ({ homeTeamId, awayTeamId }) => `${homeTeamId} ${awayTeamId}`;
const outingKeyOf = (fixture) => `${fixture.day} ${sidesKeyOf(fixture)}`;

/** The id that an import gives to the match that it makes. */
function importedIdOf({ matchday, homeTeamId, awayTeamId }, { idOf }) {
  return idOf("match", matchday, homeTeamId, awayTeamId);
}

/**
 * Gives each row of a league its matchday and the `id` of its match: a stored one, even if it has
 * been moved or the row turns it round, a deleted one, or a new one. `entries` is the schedule.
 */
export function locateRows(rows, entries, setting) {
  const { teams, teamIds: entrantIds } = setting.competition;
  const former = formerEntriesOf(setting.saidById, entries).filter(
    ({ homeTeamId, awayTeamId }) => teams[homeTeamId] && teams[awayTeamId],
  );
  const known = [...former, ...entries];
  const idByKey = new Map(known.map((entry) => [fixtureKeyOf(entry), entry.id]));
  const storedIds = new Set(entries.map(({ id }) => id));
  const idByOuting = new Map(entries.map((entry) => [outingKeyOf(entry), entry.id]));
  const storedSides = new Set(entries.map(sidesKeyOf));
  const settled = settleMatchdays(rows, { entries: known, entrantIds });

  return settled.map((row) => {
    const ownId = importedIdOf(row, setting);
    const wasImported = storedIds.has(ownId);
    const id =
      idByKey.get(fixtureKeyOf(row)) ?? (wasImported ? ownId : idByOuting.get(outingKeyOf(row)));
    if (id) return { ...row, id, wasImported };

    const isUntold = row.day === null && !row.half && storedSides.has(sidesKeyOf(row));
    if (isUntold) return { ...row, id: ownId, fault: WHICH_HALF };
    const turned = { ...row, homeTeamId: row.awayTeamId, awayTeamId: row.homeTeamId };
    const turnedId = idByKey.get(fixtureKeyOf(turned));
    return { ...row, id: storedIds.has(turnedId) ? turnedId : ownId };
  });
}

function saysNothingNew(row, said) {
  const facts = factsOfRow(row);
  return ["day", "result"].every((fact) => !facts[fact] || said[fact]?.includes(facts[fact]));
}

/** A step for each located row. `statesById` has the `{ match, record }` of those that are stored. */
export function planLeague(rows, { entries, statesById }, setting) {
  const { competition, saidById, answers } = setting;
  const leagueEntries = entries.filter(({ matchday }) => isLeagueMatchday(matchday));
  const teamKeysOf = ({ matchday, homeTeamId, awayTeamId }) =>
    [homeTeamId, awayTeamId].map((teamId) => `${matchday} ${teamId}`);
  const entryByTeam = new Map(
    leagueEntries.flatMap((entry) => teamKeysOf(entry).map((key) => [key, entry])),
  );
  // Release 1.0.0 left no trace of a deleted match, but for the gap in a matchday that it imported.
  const oldMatchdays = new Set(
    leagueEntries
      .filter((entry) => !saidById[entry.id] && entry.id === importedIdOf(entry, setting))
      .map(({ matchday }) => matchday),
  );

  function wasDeleted(row) {
    if (saidById[row.id]) return saysNothingNew(row, saidById[row.id]);
    const areListed = [row.homeTeamId, row.awayTeamId].every((id) => competition.teams[id]);
    return areListed && oldMatchdays.has(row.matchday);
  }

  function judge(row) {
    if (row.fault) return wrong(row.fault);
    if (row.afterShootOut) return wrong(NO_SHOOT_OUT);
    if (statesById.has(row.id)) return judgeStored(row, statesById.get(row.id), setting);
    if (row.shootOut || row.extraTime) return wrong(row.shootOut ? NO_SHOOT_OUT : NO_EXTRA_TIME);

    const mayInsist = wasDeleted(row);
    if (mayInsist && !insistsOn(row, answers)) return DELETED;
    const rival = teamKeysOf(row)
      .map((key) => entryByTeam.get(key))
      .find(Boolean);
    if (rival) {
      const [home, away] = [rival.homeTeamId, rival.awayTeamId].map(
        (id) => competition.teams[id].name,
      );
      return { ...wrong(`In questa giornata c'è già ${home} – ${away}.`), mayInsist };
    }
    if (row.day !== null) return { ...judgeNew(row, setting), mayInsist };

    const detail = "Non è in calendario: per aggiungerla serve la data.";
    return { outcome: row.isPostponed ? "skipped" : "wrong", detail, mayInsist };
  }

  return rows.map((row) => stepOf(row, judge(withFaultFound(row, setting))));
}
