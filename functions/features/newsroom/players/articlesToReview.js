import { playerStatsPath } from "../../../domain/projections/statsPaths.js";
import { parseInput } from "../../../domain/schema.js";
import { entriesInOrder } from "../../../domain/stats/entries.js";
import {
  fullNameTermsOf,
  surnameTermsOf,
  termOfListed,
} from "../../../domain/writing/textTerms.js";
import { readAll } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { readOwnedPlayer } from "../../../storage/playerAliases.js";
import { findTexts } from "../../../storage/textIndex.js";
import { playerInputSchema } from "./players.js";

function describeColumn({ ownerId, fields, published }, editorId) {
  const readable = ownerId === editorId ? fields : published;
  return { title: readable?.title ?? "Bozza non pubblicata", ownerId, teamIds: [] };
}

function describeTeam({ id, name, ownerId }) {
  return { title: name, ownerId, teamIds: [id] };
}

function textOfMatch(ownerField) {
  function describe(match) {
    const title = `${match.homeTeam.name} – ${match.awayTeam.name}`;
    return { title, ownerId: match[ownerField], teamIds: match.teamIds };
  }

  return { entity: "match", describe };
}

// For each kind of text in the index, the entity that it belongs to.
const KINDS = {
  column: { entity: "column", describe: describeColumn },
  report: textOfMatch("reportOwnerId"),
  ratings: textOfMatch("reportOwnerId"),
  commentary: textOfMatch("ownerId"),
  analysis: { entity: "team", describe: describeTeam },
};

async function readTeamIdsOf(db, player) {
  const career = await db.doc(playerStatsPath(player.id)).get();
  return new Set([player.teamId, ...entriesInOrder(career.data()).map(({ team }) => team.id)]);
}

/**
 * Every text, published or not, that lists a player or holds their surname, as
 * `{ kind, id, title, ownerId, isLikely }`. Those that are likely to mean this player come first:
 * they list them, hold their full name, or are about a team of theirs.
 */
export async function listArticlesToReview(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { playerId } = parseInput(playerInputSchema, request.data);
  const player = await readOwnedPlayer(context, playerId, editorId);

  const listedTerms = [player.id, ...player.aliases].map(termOfListed);
  const [texts, namingTexts, ownTeamIds] = await Promise.all([
    findTexts(db, [...listedTerms, ...surnameTermsOf(player)]),
    findTexts(db, [...listedTerms, ...fullNameTermsOf(player)]),
    readTeamIdsOf(db, player),
  ]);
  const namingIds = new Set(namingTexts.map(({ id }) => id));
  const references = texts.map((text) => entityRef(db, KINDS[text.kind].entity, text.subjectId));
  const subjects = await readAll(db, references);

  const articles = texts.flatMap(({ id, kind, subjectId }, index) => {
    if (!subjects[index]) return [];
    const { title, ownerId, teamIds } = KINDS[kind].describe(subjects[index], editorId);
    const isLikely = namingIds.has(id) || teamIds.some((teamId) => ownTeamIds.has(teamId));
    return { kind, id: subjectId, title, ownerId, isLikely };
  });
  return articles.sort((first, second) => second.isLikely - first.isLikely);
}
