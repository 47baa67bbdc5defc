import { fullNameOf } from "../../../domain/players/player.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { wordsOf } from "../../../domain/search.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";

const inputSchema = z.object({ playerId: idSchema });

function mentions(article, name) {
  const text = [article?.title, article?.body, article?.analysis].join(" ");
  return ` ${wordsOf(text).join(" ")} `.includes(` ${wordsOf(name).join(" ")} `);
}

function readByIds(db, collection, ids) {
  const references = [...new Set(ids)].map((id) => db.collection(collection).doc(id));
  return readAll(db, references);
}

/** Those of the `subjects` whose article, stored under the subject's id, has the surname in it. */
async function subjectsNaming(db, player, collection, subjects) {
  const ids = subjects.map(({ id }) => id);
  const articles = await readByIds(db, collection, ids);
  return subjects.filter((_, index) => mentions(articles[index]?.published, player.lastName));
}

// A match that has only a result names nobody, so the matches of the player's team count too.
async function readMatchesOf(db, player) {
  const records = db.collection("matchRecords").where("playerIds", "array-contains", player.id);
  const ofTeam = db.collection("matches").where("teamIds", "array-contains", player.teamId);
  const found = [...(await readQuery(records.select())), ...(await readQuery(ofTeam.select()))];
  const matchIds = found.map(({ id }) => id);
  return readByIds(db, "matches", matchIds);
}

async function reportsAbout(db, player, matches) {
  const reported = matches.filter((match) => match.reportPublishedAt);
  const naming = await subjectsNaming(db, player, "reports", reported);
  return naming.map(({ id, homeTeam, awayTeam, reportOwnerId }) => {
    return {
      kind: "report",
      id,
      title: `${homeTeam.name} – ${awayTeam.name}`,
      ownerId: reportOwnerId,
    };
  });
}

async function analysesAbout(db, player, matches) {
  const teamIds = [player.teamId, ...matches.flatMap((match) => match.teamIds)];
  const teams = await readByIds(db, "teams", teamIds);
  const naming = await subjectsNaming(db, player, "teamAnalyses", teams.filter(Boolean));
  return naming.map(({ id, name, ownerId }) => ({ kind: "analysis", id, title: name, ownerId }));
}

// Columns are about the whole region, where a surname alone would name many others.
async function columnsAbout(db, player) {
  const columns = (await readQuery(db.collection("columns"))).filter(
    (column) => column.playerIds.includes(player.id) || mentions(column, fullNameOf(player)),
  );
  const columnIds = columns.map(({ id }) => id);
  const drafts = await readByIds(db, "columnDrafts", columnIds);
  return columns.map(({ id, title }, index) => {
    return { kind: "column", id, title, ownerId: drafts[index].ownerId };
  });
}

/** The published texts that may still name a hidden player, as `{ kind, id, title, ownerId }`. */
export async function listArticlesToReview(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { playerId } = parseInput(inputSchema, request.data);
  const player = await readOwned(context, "player", playerId, editorId);

  const matches = await readMatchesOf(db, player);
  const lists = await Promise.all([
    columnsAbout(db, player),
    reportsAbout(db, player, matches),
    analysesAbout(db, player, matches),
  ]);
  return lists.flat();
}
