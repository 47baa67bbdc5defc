import { usualRoundName } from "./names.js";

const place = (number) => ({ type: "place", place: number, groupId: null });
const winnerOf = (tie) => ({ type: "winner", tieId: tie.id });

function aRound(id, pairs, settings) {
  const ties = pairs.map((sides, index) => ({ id: `${id}-${index + 1}`, sides }));
  return { id, name: usualRoundName(ties.length), host: "betterPlaced", ...settings, ties };
}

/** The places that meet first in the LND's usual "playoff" or "playout". */
export function usualPlacesOf(zone, { teamIds, exclusions }) {
  // A team that withdrew takes the last place. One that is "fuori classifica" takes none.
  const last = teamIds.length - exclusions.filter(({ reason }) => reason === "outOfRanking").length;
  const best = zone === "playoff" ? 2 : last - 4;
  return [
    [best, best + 3],
    [best + 1, best + 2],
  ];
}

/** The LND's usual "playoff" or "playout". Only the play-off has a final, on `finalDates`. */
export function usualStageOf(zone, competition, { id, finalDates, ...settings }) {
  const stage = { id, kind: "knockOut", zone };
  const pairs = usualPlacesOf(zone, competition).map((places) => places.map(place));
  const opening = aRound(`${id}-1`, pairs, settings);
  if (zone === "playout") {
    return { ...stage, name: "Play-out", rounds: [{ ...opening, name: "Spareggi" }] };
  }
  const final = aRound(`${id}-2`, [opening.ties.map(winnerOf)], { ...settings, dates: finalDates });
  return { ...stage, name: "Play-off", rounds: [opening, final] };
}
