import { percentOf } from "./arithmetic.js";

export const PEER_MINUTES = 270;
const MIN_PEERS = 4;

const SHARED_METRICS = ["averageRating", "minutes", "winShare", "fairPlayShare"];
const GOALKEEPER_METRICS = ["cleanSheetShare", ...SHARED_METRICS];
const OUTFIELD_METRICS = ["goalsPer90", ...SHARED_METRICS];

/** The share of `others` that a value beats, from 0 to 100. A tie counts as half. */
export function percentileOf(value, others) {
  const known = others.filter((other) => other !== null);
  if (value === null || known.length < MIN_PEERS) return null;

  const beaten = known.filter((other) => other < value).length;
  const tied = known.filter((other) => other === value).length;
  return percentOf(beaten + tied / 2, known.length);
}

function obstacleTo(player, peers) {
  if (player?.position === null) return "unknownPosition";
  if (!player || player.figures.minutes < PEER_MINUTES) return "fewMinutes";
  return peers.length < MIN_PEERS ? "fewPeers" : null;
}

/**
 * How a player ranks among a competition's `players` of the same position who have played enough:
 * `{ peerCount, metrics }`, or `{ obstacle }` when the comparison would mean nothing.
 */
export function rankAmongPeers(playerId, players) {
  const player = players.find((candidate) => candidate.playerId === playerId);
  const peers = players
    .filter((other) => other !== player && other.position === player?.position)
    .filter(({ figures }) => figures.minutes >= PEER_MINUTES);
  const obstacle = obstacleTo(player, peers);
  if (obstacle) return { obstacle };

  const names = player.position === "GK" ? GOALKEEPER_METRICS : OUTFIELD_METRICS;
  const metrics = names.map((metric) => {
    const value = player.figures[metric];
    const peerValues = peers.map(({ figures }) => figures[metric]);
    return { metric, value, percentile: percentileOf(value, peerValues) };
  });
  return { peerCount: peers.length, metrics };
}
