import { isInSeason } from "../../domain/competitions/season.js";
import { splitTeamName } from "../../domain/teams/team.js";
import { DAY, dayOf, seasonOf } from "../../domain/time.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { spellingsRef } from "../../storage/spellings.js";

const FIELDS = [
  "name",
  "category",
  "level",
  "province",
  "formula",
  "matchLength",
  "ownerId",
  "teams",
];

function withSpellings(team, spellingsByClubName) {
  const { clubName, suffix } = splitTeamName(team.name);
  const spellings = (spellingsByClubName.get(clubName) ?? []).map((spelling) =>
    suffix ? `${spelling} ${suffix}` : spelling,
  );
  return {
    name: team.name,
    spellings: [team.shortName, ...spellings].filter((other) => other !== team.name),
  };
}

/**
 * The competitions that are being played, as `readNotice` takes them, in two reads each. They are
 * the whole newsroom's: a line that also fits a colleague's match must be a doubt.
 */
export async function readCompetitions({ db, now }) {
  const seasons = [now(), now() - 365 * DAY].map(seasonOf);
  const current = db
    .collection("competitions")
    .where(
      "season",
      "in",
      seasons.filter((season) => isInSeason(dayOf(now()), season)),
    )
    .where("archived", "==", false);
  const competitions = await readQuery(current.select(...FIELDS));
  const listRefs = competitions.map(({ id }) => db.collection("fixtureLists").doc(id));
  const [spelled, ...lists] = await readAll(db, [spellingsRef(db), ...listRefs]);

  const spellingsByClubName = new Map(
    Object.values(spelled?.clubs ?? {}).flatMap(({ names, spellings }) =>
      names.map((name) => [name, spellings]),
    ),
  );
  return competitions.map((competition, index) => {
    const teams = Object.entries(competition.teams).map(([id, team]) => [
      id,
      withSpellings(team, spellingsByClubName),
    ]);
    const fixtures = Object.entries(lists[index]?.matches ?? {}).map(([id, entry]) => ({
      ...entry,
      id,
    }));
    return { ...competition, teams: Object.fromEntries(teams), fixtures };
  });
}
