import {
  competitionSchema,
  competitionWith,
  newCompetition,
} from "../../functions/domain/competitions/competition.js";
import { matchWith, newMatch } from "../../functions/domain/match/fixture.js";
import { newPlayer, playerWith } from "../../functions/domain/players/player.js";
import { clubWith, foundClub } from "../../functions/domain/teams/club.js";
import { groundSummaryOf, groundWith, newGround } from "../../functions/domain/teams/ground.js";
import { newTeamOf } from "../../functions/domain/teams/team.js";
import { seasonStartingIn } from "../../functions/domain/time.js";
import { firstYearOfSeasonAt, kickoffOfFixture } from "./kickoffs.js";
import { clubNumber, FIRST_NAMES, groundNumber, LAST_NAMES, somePersonName } from "./names.js";
import { playMatch } from "./playMatch.js";
import { createRandom } from "./random.js";
import { doubleRoundRobin } from "./roundRobin.js";

const POSITION_BY_SHIRT = "GK DF DF DF DF MF MF MF FW FW FW GK DF DF MF MF FW FW".split(" ");
const AGE_BY_CATEGORY = { u14: 13, u15: 14, u16: 15, u17: 16, u19: 17 };
const ADULT_AGE = 18;
// Each club gives one of these shirts to a boy who plays above his age.
const YOUNGSTER_SHIRTS = [11, 7, 3, 16, 10];
const STRENGTHS = {
  GK: ["Riflessi", "Uscite alte", "Gioco con i piedi", "Para i rigori"],
  DF: ["Anticipo", "Colpo di testa", "Marcatura", "Impostazione"],
  MF: ["Visione di gioco", "Inserimenti", "Resistenza", "Tiro da fuori"],
  FW: ["Fiuto del gol", "Dribbling", "Velocità", "Protezione della palla"],
};

/**
 * An invented region, made by the same domain functions as a real one. Each league is
 * `{ id, name, category, liveCovered, teamCount, firstClub }`, with any other field of a
 * competition; leagues with the same `firstClub` are sides of the same clubs, and their boys move
 * up a category each season. One that is `resultsOnly` has scorers but no line-ups, and so has a
 * round for which `hasLineups` is false. A fixture for which `kickoffOf` gives null is left out.
 * Matches are `{ match, record }`.
 */
export function generateRegion({
  seed,
  now,
  ownerId,
  leagues,
  seasonCount,
  squadSize = 18,
  hasLineups = () => true,
  kickoffOf = kickoffOfFixture,
}) {
  const random = createRandom(seed);
  const grounds = [];
  const clubs = new Map();
  const teams = new Map();
  const squads = new Map();
  const competitions = [];
  const matches = [];

  function clubOf(number) {
    const id = `club-${number}`;
    if (clubs.has(id)) return clubs.get(id);

    const { name, town } = clubNumber(number);
    const ground = groundWith(newGround(`ground-${number}`, ownerId), groundNumber(number));
    const club = foundClub({ id, ownerId, name, shortName: town });
    const fields = { ...club, town, groundId: ground.id };
    grounds.push(ground);
    clubs.set(id, clubWith(club, fields, groundSummaryOf(ground)));
    return clubs.get(id);
  }

  function teamOf(number, category) {
    const club = clubOf(number);
    const id = `${club.id}-${category}`;
    if (!teams.has(id)) teams.set(id, newTeamOf(club, { id, ownerId, name: club.name, category }));
    return teams.get(id);
  }

  function somePlayer({ id, shirtIndex, team, birthYear, archived }) {
    const position = POSITION_BY_SHIRT[shirtIndex % POSITION_BY_SHIRT.length];
    const strengths = [...new Set([1, 2, 3].map(() => random.pick(STRENGTHS[position])))];
    const name = { firstName: random.pick(FIRST_NAMES), lastName: random.pick(LAST_NAMES) };
    const fields = { ...name, birthYear, position, strengths, teamId: team.id };
    return playerWith({ ...newPlayer(id), archived }, fields, team);
  }

  // Seasons are made from the newest back, so a player is stored with their latest team.
  function squadOf(club, team, { year, seasonsAgo }) {
    const age = AGE_BY_CATEGORY[team.category];
    const key = `club-${club}-${age ? year - age : team.category}`;
    if (!squads.has(key)) {
      const players = Array.from({ length: squadSize }, (_, shirtIndex) => {
        const usualAge = age ?? random.between(19, 33);
        const playsUp = shirtIndex === YOUNGSTER_SHIRTS[club % YOUNGSTER_SHIRTS.length] - 1;
        const birthYear = year - (playsUp ? (age ?? ADULT_AGE) - 1 : usualAge);
        const id = `${key}-shirt-${shirtIndex + 1}`;
        return somePlayer({ id, shirtIndex, team, birthYear, archived: seasonsAgo > 0 });
      });
      squads.set(key, { players, coach: somePersonName(random) });
    }
    return squads.get(key);
  }

  function addSeason(league, seasonsAgo) {
    const year = firstYearOfSeasonAt(now) - seasonsAgo;
    const id = `${league.id}-${year}`;
    const entrants = Array.from({ length: league.teamCount }, (_, index) => {
      const team = teamOf(league.firstClub + index, league.category);
      team.competitionIds.unshift(id);
      return { team, squad: squadOf(league.firstClub + index, team, { year, seasonsAgo }) };
    });
    const entrantTeams = entrants.map(({ team }) => team);
    const teamIds = entrantTeams.map((team) => team.id);
    const penalties = seasonsAgo === 0 ? league.penalties : [];
    const season = seasonStartingIn(year);
    const fields = competitionSchema.parse({ ...league, season, teamIds, penalties });
    const competition = competitionWith(
      { ...newCompetition(id, ownerId), seriesId: league.id },
      fields,
      entrantTeams,
    );
    competitions.push(competition);

    const rounds = doubleRoundRobin(entrants);
    for (const [round, pairs] of rounds.entries()) {
      const resultsOnly = league.resultsOnly || !hasLineups({ league, seasonsAgo, round });
      for (const [slot, [home, away]] of pairs.entries()) {
        const kickoff = kickoffOf({
          league,
          seasonsAgo,
          round,
          roundCount: rounds.length,
          slot,
          now,
        });
        if (!kickoff) continue;
        const fixture = {
          competitionId: id,
          matchday: round + 1,
          homeTeamId: home.team.id,
          awayTeamId: away.team.id,
          venue: null,
          ...kickoff,
        };
        const match = matchWith(
          newMatch(`${id}-${round + 1}-${slot + 1}`, competition),
          fixture,
          competition,
        );
        const playing = { home: home.squad, away: away.squad };
        // Matches that kick off together would all show the same minute.
        const minutesLate = ((2 * leagues.indexOf(league)) % 12) + (slot % 2);
        matches.push(playMatch(match, playing, { random, now, resultsOnly, minutesLate }));
      }
    }
  }

  for (let seasonsAgo = 0; seasonsAgo < seasonCount; seasonsAgo += 1) {
    for (const league of leagues) addSeason(league, seasonsAgo);
  }
  const players = [...squads.values()].flatMap((squad) => squad.players);
  return {
    competitions,
    grounds,
    clubs: [...clubs.values()],
    teams: [...teams.values()],
    players,
    matches,
  };
}
