import { publicNameOf } from "../../../functions/domain/players/player.js";
import { countOf } from "../../../src/utils/numbers.js";
import { textOf, theTeam } from "./grammar.js";

// Anyone reads a column, so these texts give away no rating, strength or birth year.
const PRAISES = [
  "Ogni pallone che passa dalle sue parti diventa una buona notizia.",
  "Non sbaglia una scelta, nemmeno quando la partita si fa sporca.",
  "Una prova di personalità, di quelle che trascinano i compagni.",
  "Cresce con il passare dei minuti, e chiude con la stessa lucidità dell'inizio.",
  "Poca scena e molta sostanza: il giocatore che ogni allenatore vorrebbe.",
  "Lasciarlo fuori sarebbe stata un'ingiustizia.",
];
const PLACES = [
  "In copertina va",
  "Subito dietro c'è",
  "Sul podio anche",
  "Quarto posto per",
  "Chiude la cinquina",
  "Il nostro +1 è",
];
const GOAL_WORDS = ["una prova senza sbavature", "un gol", "una doppietta", "una tripletta"];

function meritsOf({ goals }) {
  return GOAL_WORDS[goals] ?? `${goals} gol`;
}

/** `players` are six of the matchday's suggested players. */
export function writeTop(players, random) {
  const [first, second] = players;
  const title = random.pick([
    `${first.name} si prende la copertina`,
    `Nel segno di ${first.name}`,
    `${first.name} davanti a tutti, ${second.name} insegue`,
    `Sei nomi da segnare, a partire da ${first.name}`,
  ]);
  const paragraphs = players.map((player, index) => [
    `${PLACES[index]} ${player.name} (${player.teamName}), con ${meritsOf(player)}.`,
    PRAISES[index],
  ]);
  return {
    kind: "top5plus1",
    title,
    body: textOf(...paragraphs),
    playerIds: players.map(({ id }) => id),
  };
}

const GEM_TITLES = [
  (name) => `${name}, il gol come abitudine`,
  (name) => `Segnatevi questo nome: ${name}`,
  (name) => `Perché gli osservatori vengono a vedere ${name}`,
  (name) => `${name}, la calma di un veterano`,
];

/** `scorer` is the player's line in their competition's list of scorers. */
export function writeGem({ player, team, scorer, competition }, index) {
  const name = publicNameOf(player);
  const body = textOf(
    [
      `${name} è il motivo per cui la tribunetta ${theTeam(team, "di")} si riempie già al riscaldamento.`,
    ],
    [
      `I numeri dicono ${scorer.goals} gol nel campionato ${competition.name}: nessuno ha fatto meglio.`,
      scorer.penalties === 0
        ? "E senza bisogno di rigori."
        : `Nel conto anche ${countOf(scorer.penalties, "rigore", "rigori")}.`,
    ],
    [
      "Chi lo ha visto giocare, però, parla poco dei gol.",
      "Colpisce soprattutto quello che fa prima di ricevere: uno sguardo alle spalle, mezzo passo per staccarsi, e la giocata è già decisa.",
    ],
    [
      "Deve ancora crescere nel piede debole e nella continuità, com'è giusto alla sua età. Lasciamogli il tempo di sbagliare.",
    ],
  );
  return {
    kind: "gemme",
    title: GEM_TITLES[index % GEM_TITLES.length](name),
    body,
    playerIds: [player.id],
  };
}
