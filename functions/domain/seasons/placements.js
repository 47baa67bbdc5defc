import { hasLeague } from "../competitions/competition.js";
import { levelRankOf } from "../competitions/directory.js";
import { SENIOR_CATEGORIES } from "../teams/categories.js";

// These take the competitions that `newsroom.getSeasonEnd` gives. One that has `next` already has its
// next season. A placement says which competition's next season an entrant goes to, if any.

const STEPS = { promotion: -1, wonPlayoff: -1, relegation: 1, lostPlayout: 1 };

/** First teams move between categories. All others move between the levels of their own. */
function rungOf({ category, level, province }) {
  const rank = SENIOR_CATEGORIES.indexOf(category);
  if (rank >= 0) return { ladder: "senior", rank };
  return { ladder: category, rank: levelRankOf({ level, province }) };
}

/** The competitions to which a team of `origin` can go. A cup's teams can only stay or leave. */
export function destinationsOf(origin, competitions) {
  if (!hasLeague(origin)) return competitions.filter(({ id }) => id === origin.id);
  return competitions.filter(
    (other) => hasLeague(other) && rungOf(other).ladder === rungOf(origin).ladder,
  );
}

/** Where a fate leads, those of the same province if there are any. None means out of them all. */
function leaguesDueTo({ origin, fate }, competitions) {
  if (fate === "withdrawn") return [];
  if (!STEPS[fate]) return [origin];

  const { ladder, rank } = rungOf(origin);
  const dueRank = rank + STEPS[fate];
  const due = destinationsOf(origin, competitions).filter((one) => rungOf(one).rank === dueRank);
  // Serie D and a colleague's category exist even so. Another level of a youth league may not.
  const isSureToLeave = ladder === "senior" && dueRank < SENIOR_CATEGORIES.length;
  if (due.length === 0) return isSureToLeave ? [] : [origin];

  const near = due.filter(({ province }) => province === origin.province);
  return near.length > 0 ? near : due;
}

/**
 * Every entrant with its `key`, its `origin`, and its `destination` or null. One that `isFixed` is in a
 * season that already exists. `choices` has the editor's own destination ids by key, and
 * `skippedIds` the competitions that get no next season now.
 */
export function placementsOf(competitions, { choices = {}, skippedIds = [] } = {}) {
  const open = competitions.filter(({ id, next }) => !next && !skippedIds.includes(id));

  function withCandidates(entrant) {
    const { key, teamId, origin } = entrant;
    const started = destinationsOf(origin, competitions).find(({ next }) =>
      next?.teamIds.includes(teamId),
    );
    const playedThere = started?.entrants.some((other) => other.teamId === teamId);
    // A team may play in two leagues of one category, and then goes on in both.
    if (started && (started === origin || !playedThere)) {
      return { ...entrant, isFixed: true, candidates: [started] };
    }
    const chosen = open.filter(({ id }) => id === choices[key]);
    const due = key in choices ? chosen : leaguesDueTo(entrant, competitions);
    return { ...entrant, isFixed: false, candidates: due.filter((one) => open.includes(one)) };
  }

  const entrants = competitions.flatMap((origin) =>
    origin.entrants.map((one) =>
      withCandidates({ ...one, key: `${origin.id} ${one.teamId}`, origin }),
    ),
  );

  // Whoever could go to several gironi is placed last, where most places have been left.
  const room = new Map(competitions.map((one) => [one, one.entrants.length]));
  const destinations = new Map();
  const fewestFirst = (first, second) => first.candidates.length - second.candidates.length;
  for (const { key, candidates } of [...entrants].sort(fewestFirst)) {
    const [roomiest = null] = [...candidates].sort(
      (first, second) => room.get(second) - room.get(first),
    );
    if (roomiest) room.set(roomiest, room.get(roomiest) - 1);
    destinations.set(key, roomiest);
  }
  return entrants.map(({ candidates, ...one }) => ({
    ...one,
    destination: destinations.get(one.key),
  }));
}

/** The teams of a competition's next season. */
export function teamIdsPlacedIn(competition, placements) {
  const placed = placements.filter(({ destination }) => destination === competition);
  return [...new Set(placed.map(({ teamId }) => teamId))];
}
