import { countOf } from "../../../src/utils/numbers.js";
import { textOf, theTeam } from "./grammar.js";

/** `row` is the team's line in the table, and `scorer` its best in the list of scorers. */
export function writeTeamAnalysis({ team, row, scorer }) {
  const record = `${countOf(row.won, "vittoria", "vittorie")}, ${countOf(row.drawn, "pareggio", "pareggi")} e ${countOf(row.lost, "sconfitta", "sconfitte")}`;
  const verdict =
    row.gf > row.ga
      ? "È una squadra che sa quando accelerare: il prossimo passo è chiudere prima le partite."
      : "Il lavoro da fare è senza palla: quando la squadra si allunga, la difesa resta troppo sola.";

  const body = textOf(
    [
      `Dopo ${row.played} partite ${theTeam(team)} occupa la posizione numero ${row.position}, con ${row.points} punti: ${record}.`,
    ],
    [
      `I gol fatti sono ${row.gf}, quelli subiti ${row.ga}.`,
      `Davanti il riferimento è ${scorer.name}, a quota ${scorer.goals}.`,
      verdict,
    ],
  );
  return { body };
}
