import {
  competitionSchema,
  competitionWith,
  newCompetition,
} from "../../../domain/competitions/competition.js";
import { isInSeason } from "../../../domain/competitions/season.js";
import { spelledOut } from "../../../domain/dayLabels.js";
import { invalidInput } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { plannedDaysOf } from "../../../domain/stages/plan.js";
import { fieldsToSave, nextVersion, saveSchema } from "../../../domain/versioning.js";
import { readAll, readOne } from "../../../lib/documents.js";
import { entityRef, requirePickable } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { commitEntity } from "../../../storage/changeEntities.js";
import { readPlayingTeamIds, readSchedule } from "../../../storage/readMatches.js";
import { stagePlanRef } from "../../../storage/stagePlans.js";

async function requirePlayingTeamsStay(source, competition, teamIds) {
  const leavingIds = competition.teamIds.filter((teamId) => !teamIds.includes(teamId));
  if (leavingIds.length === 0) return;

  const playingIds = await readPlayingTeamIds(source, competition.id);
  const playingId = leavingIds.find((teamId) => playingIds.has(teamId));
  if (playingId) {
    const { name } = competition.teams[playingId];
    const message = `«${name}» ha già delle partite: non puoi toglierla, ma puoi segnarla come ritirata.`;
    throw invalidInput(message, "teamIds");
  }
}

// Matches that were stored outside their season must not stand in the way of a season that fits better.
async function requireSeasonOfItsMatches(source, competition, season) {
  if (season === competition.season) return;

  const matchDays = (await readSchedule(source, competition.id)).map(({ day }) => day);
  const plan = await source.reader.get(stagePlanRef(source.db, competition.id));
  const days = [...matchDays, ...(plan.exists ? plannedDaysOf(plan.data()) : [])].sort();
  const daysOutside = (candidate) => days.filter((day) => !isInSeason(day, candidate));
  const strays = daysOutside(season);
  if (strays.length > 0 && strays.length >= daysOutside(competition.season).length) {
    const message = `La partita di ${spelledOut(strays[0])} resterebbe fuori dalla stagione ${season}.`;
    throw invalidInput(message, "season");
  }
}

async function requireFormulaKept(source, competition, formula) {
  if (formula === competition.formula) return;
  const hasMatches = (await readSchedule(source, competition.id)).length > 0;
  if (hasMatches || competition.stageNames?.length > 0) {
    const message = "La competizione ha già partite o fasi: non puoi cambiarne la formula.";
    throw invalidInput(message, "formula");
  }
}

export async function saveCompetition(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, ...form } = parseInput(saveSchema, request.data);

  await commitEntity(context, "competition", async (reader) => {
    const before = await readOne(reader, entityRef(db, "competition", id));
    const fields = fieldsToSave(competitionSchema, before, form);
    const base = before ?? newCompetition(id, editorId);
    requireOwner(base.ownerId, editorId);
    const version = nextVersion(before, form);

    const teamRefs = fields.teamIds.map((teamId) => entityRef(db, "team", teamId));
    const teams = await readAll(reader, teamRefs);
    for (const team of teams) {
      if (!team) throw invalidInput("Una delle squadre non esiste più.", "teamIds");
      if (!base.teamIds.includes(team.id)) requirePickable(team, "teamIds");
    }
    await requirePlayingTeamsStay({ db, reader }, base, fields.teamIds);
    if (before) await requireFormulaKept({ db, reader }, before, fields.formula);
    if (before) await requireSeasonOfItsMatches({ db, reader }, before, fields.season);
    return { before, after: { ...competitionWith(base, fields, teams), ...version } };
  });
  return { id };
}
