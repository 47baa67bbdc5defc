import { compareNames } from "../../../functions/domain/search.js";

const GROUPS = [
  { position: "GK", title: "Portieri" },
  { position: "DF", title: "Difensori" },
  { position: "MF", title: "Centrocampisti" },
  { position: "FW", title: "Attaccanti" },
  { position: null, title: "Ruolo non noto" },
];

const BELOW_ZERO = -1;

function valueOf({ figures }, column) {
  if (column === "cards") return figures.yellows + figures.reds;
  return figures[column] ?? BELOW_ZERO;
}

/** Each position's `players`, from the highest in a column down to those for whom it is unknown. */
export function squadGroupsOf(players, column) {
  const sorted = [...players].sort(
    (first, second) =>
      valueOf(second, column) - valueOf(first, column) || compareNames(first.name, second.name),
  );
  const groups = GROUPS.map(({ position, title }) => {
    return { title, players: sorted.filter((player) => player.position === position) };
  });
  return groups.filter((group) => group.players.length > 0);
}
