import { groupBy, groupsOf } from "../groupBy.js";
import { compareNames } from "../search.js";
import { oldestFirst } from "./entries.js";
import { followIncidents } from "./personRecord.js";
import { isOfPerson, personKeyOf } from "./sanction.js";

const byName = (first, second) => compareNames(first.name, second.name);

/** Each card and sanction with the `match` that it comes from, oldest first. */
function deedsOf(matches, sanctions) {
  const cards = matches.flatMap((match) =>
    (match.cards ?? []).map((card) => ({ ...card, day: match.day, match })),
  );
  const decisions = sanctions.map((sanction) => {
    const { teamId, day } = sanction;
    const match = matches.findLast((one) => one.day <= day && one.teamIds.includes(teamId));
    // One that was saved by name may be of a player who has been entered since.
    const playerId =
      sanction.playerId ?? cards.find((card) => isOfPerson(sanction, card))?.playerId;
    return { ...sanction, playerId: playerId ?? null, match };
  });
  return [...cards, ...decisions].sort((one, other) => Date.parse(one.day) - Date.parse(other.day));
}

function incidentsOf(deeds) {
  return [...groupBy(deeds, ({ match }) => match)].map(([match, ofMatch]) => ({
    isStage: match?.isStage ?? false,
    card: ofMatch.find(({ kind }) => !kind) ?? null,
    sanctions: ofMatch.filter(({ kind }) => kind),
  }));
}

function isInForce({ teamId, day, startsOn, until }, match) {
  const hasBegun = match.day > day && match.day >= (startsOn ?? day);
  return match.teamIds.includes(teamId) && hasBegun && (until === null || match.day <= until);
}

/** One person's bans, each with the `missed` matches of the `calendar`. One is served after the other. */
function withMissedMatches(bans, calendar) {
  const taken = new Set();
  return bans.map((ban) => {
    const open = calendar.filter((match) => isInForce(ban, match) && !taken.has(match));
    const missed = open.slice(0, ban.matches ?? Infinity);
    for (const match of missed) taken.add(match);
    const served = missed.filter(({ isPlayed }) => isPlayed).length;
    return { ...ban, remaining: ban.matches && ban.matches - served, missed };
  });
}

/**
 * Works out a competition's suspensions from its `discipline` document, by team id: the `bans` that
 * are still to be served `today`, or else those that cover the match `matchId`, the `warnings`, and of
 * how many of the `played` matches the cards were `recorded`. With no `teamIds` it gives every team.
 */
export function suspensionsOf(discipline, { today, matchId = null, teamIds = null }) {
  const matches = oldestFirst(discipline?.matches);
  const deeds = deedsOf(matches, oldestFirst(discipline?.sanctions));
  // A past match with no result may have been postponed, so it serves no ban yet.
  const calendar = matches.filter(
    ({ id, day, isPlayed }) => isPlayed || day >= today || id === matchId,
  );
  const records = groupsOf(deeds, personKeyOf).map((ofPerson) =>
    followIncidents(incidentsOf(ofPerson), discipline.rules),
  );

  function isDue({ missed, remaining, until }) {
    if (matchId) return missed.some(({ id }) => id === matchId);
    return until ? until >= today : remaining > 0;
  }

  const bans = records
    .flatMap((record) => withMissedMatches(record.bans, calendar))
    .filter(isDue)
    .map(({ missed, ...ban }) => ban);
  const warnings = records.flatMap((record) => record.warnings);

  function ofTeam(teamId) {
    const own = calendar.filter((match) => match.teamIds.includes(teamId));
    const played = own.filter(({ isPlayed }) => isPlayed);
    const next =
      own.find(({ id, isPlayed }) => (matchId ? id === matchId : !isPlayed)) ?? own.at(-1);
    const isOfTeam = (one) => one.teamId === teamId;
    const holdsNext = ({ isStage }) => !next || isStage === next.isStage;
    return {
      bans: bans.filter(isOfTeam).sort(byName),
      warnings: warnings.filter(isOfTeam).filter(holdsNext).sort(byName),
      played: played.length,
      recorded: played.filter(({ cards }) => cards !== null).length,
      lastPlayedDay: played.at(-1)?.day ?? null,
    };
  }

  const allIds = [
    ...matches.flatMap((match) => match.teamIds),
    ...deeds.map((deed) => deed.teamId),
  ];
  return Object.fromEntries([...new Set(teamIds ?? allIds)].map((id) => [id, ofTeam(id)]));
}
