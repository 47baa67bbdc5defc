import { fixtureSchema, matchWith, newMatch } from "../../domain/match/fixture.js";
import { EMPTY_RECORD, withMatch } from "../../domain/match/matchRecord.js";
import { invalidInput } from "../../domain/refusal.js";
import { entriesBesides } from "../../domain/schedule.js";
import { parseInput } from "../../domain/schema.js";
import { isUnplayed } from "../../domain/resultEntry.js";
import { nextVersion, saveSchemaOf } from "../../domain/versioning.js";
import { entityRef, readEntity, readOwned } from "../../lib/entities.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { changeMatch } from "../matches/changeMatch.js";
import { storeMatch } from "../matches/storeMatch.js";
import { refreshSummaries } from "../matches/summaries.js";
import { requirePickable } from "./references.js";

const inputSchema = saveSchemaOf(fixtureSchema);
const TEAM_FIELDS = ["homeTeamId", "awayTeamId"];

// The schedule is read outside the transaction: locking it would make a competition's saves wait
// for each other.
async function requireNotRepeated(db, match) {
  const schedule = await db.collection("schedules").doc(match.competitionId).get();
  const isSame = (entry) =>
    ["matchday", ...TEAM_FIELDS].every((name) => entry[name] === match[name]);
  if (entriesBesides(schedule.data(), match.id).some(isSame)) {
    const title = `${match.homeTeam.name} – ${match.awayTeam.name}`;
    throw invalidInput(`In questa giornata c'è già ${title}.`, "matchday");
  }
}

async function withFixture(source, match, fixture, competition) {
  const changed = matchWith(match, fixture, competition);
  if (competition.id !== match.competitionId) requirePickable(competition, "competitionId");
  for (const field of TEAM_FIELDS) {
    if (match.teamIds?.includes(fixture[field])) continue;
    requirePickable(await readEntity(source, "team", fixture[field]), field);
  }
  await requireNotRepeated(source.db, changed);
  return changed;
}

function requireSamePairingOncePlayed({ match, record }, fixture) {
  const field = ["competitionId", ...TEAM_FIELDS].find((name) => fixture[name] !== match[name]);
  if (field && (!isUnplayed(match) || record.playerIds.length > 0)) {
    const message =
      "La partita ha già un risultato o le distinte: non puoi cambiarne le squadre o la competizione.";
    throw invalidInput(message, field);
  }
}

/** Says whether it made the match, which it does only if there is none with that id. */
async function createMatch(context, editorId, { id, fields, ...form }) {
  const { db } = context;
  const stalePaths = await db.runTransaction(async (transaction) => {
    if ((await transaction.get(entityRef(db, "match", id))).exists) return null;

    const source = { db, reader: transaction };
    const competition = await readOwned(source, "competition", fields.competitionId, editorId);
    const base = { ...newMatch(id, competition), ...nextVersion(null, form) };
    const match = await withFixture(source, base, fields, competition);
    return storeMatch({ db, writer: transaction }, null, { match, record: EMPTY_RECORD });
  });
  if (stalePaths) await refreshSummaries(context, stalePaths);
  return stalePaths !== null;
}

function editMatch(context, editorId, { id, fields, ...form }) {
  return changeMatch(context, id, async (state, { transaction }) => {
    const { match } = state;
    const source = { db: context.db, reader: transaction };
    requireOwner(match.ownerId, editorId);
    const version = nextVersion(match, form);
    requireSamePairingOncePlayed(state, fields);

    const competition = await readEntity(source, "competition", fields.competitionId);
    if (competition.id !== match.competitionId) {
      requireOwner(competition.ownerId, editorId);
      await readOwned(source, "competition", match.competitionId, editorId);
    }
    return withMatch(
      state,
      await withFixture(source, { ...match, ...version }, fields, competition),
    );
  });
}

export async function saveMatch(context, request) {
  const editorId = await requireEditor(context, request);
  const input = parseInput(inputSchema, request.data);

  const wasCreated = await createMatch(context, editorId, input);
  if (!wasCreated) await editMatch(context, editorId, input);
  return { id: input.id };
}
