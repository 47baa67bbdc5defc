import { entrantsOf, hasLeague } from "../../domain/competitions/competition.js";
import { directoryIdOf, listingsIn } from "../../domain/competitions/directory.js";
import { groupsOf } from "../../domain/groupBy.js";
import { invalidInput } from "../../domain/refusal.js";
import { searchTermOf } from "../../domain/search.js";
import { chooseCompetitions } from "../../domain/spreadsheets/chooseCompetitions.js";
import { isKnockOut, teamNamesIn } from "../../domain/spreadsheets/parts.js";
import { ask } from "../../domain/spreadsheets/questions.js";
import { LAYOUTS } from "../../domain/spreadsheets/readWorksheets.js";
import { kickoffOf, seasonOf } from "../../domain/time.js";
import { derivedId } from "../../lib/derivedId.js";
import { readQuery } from "../../lib/documents.js";

function seasonOfParts(parts, now) {
  const days = parts.flatMap(({ rows }) => rows.flatMap(({ day }) => day ?? [])).sort();
  const middleDay = days[Math.floor(days.length / 2)];
  return seasonOf(middleDay ? kickoffOf(middleDay, null) : now);
}

async function withCompetitions({ db, now }, parts, { given, editorId, answers }) {
  const isForGiven = given && parts.length === 1 && !(parts[0].isKnockOut && hasLeague(given));
  if (isForGiven) return [{ ...parts[0], competition: given, questions: [] }];

  const season = given?.season ?? seasonOfParts(parts, now());
  const ofSeason = db.collection("competitions").where("season", "==", season);
  const owned = await readQuery(
    ofSeason.where("ownerId", "==", editorId).where("archived", "==", false),
  );
  const directory = await db.collection("directories").doc(directoryIdOf(season)).get();
  const othersListings = listingsIn(directory.data()).filter(
    ({ id, archived }) => !archived && !owned.some((competition) => competition.id === id),
  );
  const idOf = (...description) => derivedId(editorId, "competition", ...description);
  return chooseCompetitions(parts, {
    given,
    owned,
    othersListings,
    season,
    editorId,
    answers,
    idOf,
  });
}

/** A roster, or one club's calendar, that does not name its team is of the one that the editor picks. */
function withTeamAsked(part, index, { clubFields }, answers) {
  const { competition, rows } = part;
  const unnamedFieldOf = (row) => clubFields.find((field) => row[field] === null);
  if (!competition || !rows.some(unnamedFieldOf)) return part;

  const entrants = entrantsOf(competition);
  if (entrants.length === 0) {
    throw invalidInput(
      `«${competition.name}» non ha squadre: iscrivi quella di questo foglio, o aggiungi la colonna Squadra.`,
    );
  }
  const [{ worksheet }] = rows;
  const question = ask(
    {
      key: `team-${index}`,
      title: `Di quale squadra è ${worksheet ? `il foglio «${worksheet}»` : "questo foglio"}?`,
      options: entrants.map(({ id, name }) => ({ value: id, label: name })),
      proposal: entrants.find(({ name }) => searchTermOf(name) === searchTermOf(worksheet ?? ""))
        ?.id,
    },
    answers,
  );
  const team = competition.teams[question.answer]?.name;
  return {
    ...part,
    questions: [...part.questions, question],
    competition: team ? competition : null,
    rows: rows.map((row) => (unnamedFieldOf(row) ? { ...row, [unnamedFieldOf(row)]: team } : row)),
  };
}

function rowsOf({ rows, scope, competition, makesMatches, ...part }) {
  const areAllOfTies = makesMatches && (part.isKnockOut || !hasLeague(competition));
  return rows.map((row) => ({
    ...row,
    isOfTie: areAllOfTies || Boolean(row.round),
    isOfGroup: !part.isKnockOut && !row.round && scope.girone !== null,
  }));
}

/**
 * Finds where each part of a spreadsheet goes. Gives the `questions` about that, the `skippedParts`,
 * and a target for each competition: its `competition`, whether that `isNew`, its `rows` and
 * `teamNames`. A part that waits for an answer is in none.
 */
export async function findTargets(context, { kind, parts }, desk) {
  const layout = LAYOUTS[kind];
  const makesMatches = kind === "calendar";
  const described = parts.map((part) => ({
    ...part,
    teamNames: teamNamesIn(part.rows, layout),
    makesMatches,
    isKnockOut: makesMatches && isKnockOut(part),
  }));
  const placed = (await withCompetitions(context, described, desk)).map((part, index) =>
    withTeamAsked(part, index, layout, desk.answers),
  );
  const settled = placed.filter(({ competition }) => competition);
  const targets = groupsOf(settled, ({ competition }) => competition.id).map((same) => {
    const [{ competition, isNew = false }] = same;
    const rows = same.flatMap(rowsOf);
    return { competition, isNew, rows, teamNames: teamNamesIn(rows, layout) };
  });
  return {
    targets,
    questions: placed.flatMap(({ questions }) => questions),
    skippedParts: placed.filter(({ isSkipped }) => isSkipped),
  };
}
