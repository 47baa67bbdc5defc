import { disciplinePath, oldestFirst } from "../../domain/discipline/entries.js";
import { findSameCase, haveSameTerms, termsOf } from "../../domain/discipline/sanction.js";
import { placeSanction } from "../../domain/notices/sanctionPeople.js";
import { playerSummaryOf } from "../../domain/players/player.js";
import { tidyPersonName } from "../../domain/spreadsheets/nameCells.js";
import { readAll } from "../../lib/documents.js";
import { answerIdOf } from "./answers.js";
import { readRosters } from "./rosters.js";

/** A Map by competition id. */
async function readStoredSanctions({ db }, candidates) {
  const ids = [...new Set(candidates.map(({ competition }) => competition.id))];
  const documents = await readAll(
    db,
    ids.map((id) => db.doc(disciplinePath(id))),
  );
  return new Map(ids.map((id, index) => [id, oldestFirst(documents[index]?.sanctions)]));
}

function verdictOf(sanction, stored) {
  if (!stored) return "new";
  return haveSameTerms(stored, sanction) ? "known" : "different";
}

function optionOf(read, { competition, team, day, player }, storedSanctions) {
  const { name, birthYear = null } = player
    ? playerSummaryOf(player)
    : { name: tidyPersonName(read.name) };
  const about = { competitionId: competition.id, teamId: team.id, playerId: player?.id ?? null };
  const sanction = { ...read, ...about, name, day };
  const stored = findSameCase(storedSanctions.get(competition.id) ?? [], sanction);
  return {
    sanction,
    birthYear,
    teamName: team.name,
    competitionName: competition.name,
    verdict: verdictOf(sanction, stored),
    replaces: stored ? termsOf(stored) : null,
  };
}

function groupOf(doubt, options) {
  if (doubt) return "doubt";
  const [{ verdict }] = options;
  return verdict === "new" ? "sanction" : verdict;
}

/** The inbox's rows for the judge's decisions. Only a competition's owner can accept its own. */
export async function sanctionItemsOf(context, readings, editorId) {
  const isOwn = ({ competition }) => competition.ownerId === editorId;
  const candidates = readings.flatMap((reading) => reading.candidates).filter(isOwn);
  const [rosters, storedSanctions] = await Promise.all([
    readRosters(
      context,
      candidates.map(({ team }) => team.id),
      editorId,
    ),
    readStoredSanctions(context, candidates),
  ]);

  return readings.map((reading, index) => {
    const { choices, doubt } = placeSanction(reading, rosters);
    const optionsOf = (some) =>
      some.map((choice) => {
        const option = optionOf(reading.sanction, choice, storedSanctions);
        return { ...option, answerId: answerIdOf({ ...reading, doubt }, option.sanction) };
      });
    const item = {
      id: `sanction-${index}`,
      lines: [...new Set(reading.lines.map(({ text }) => text))],
    };
    if (choices.length > 0 && !choices.some(isOwn)) {
      return { ...item, group: "notOwn", doubt: null, options: optionsOf(choices) };
    }
    const options = optionsOf(choices.filter(isOwn));
    return { ...item, group: groupOf(doubt, options), doubt, options };
  });
}
