import { lastMinuteOf } from "../../../functions/domain/match/periods.js";
import { otherSide, teamOn } from "../../../functions/domain/match/sides.js";
import { bestFirst, performancesOf } from "../../../functions/domain/match/rating.js";
import { capitalize } from "../../../src/utils/dates.js";
import { countOf } from "../../../src/utils/numbers.js";
import { textOf, theTeam } from "./grammar.js";
import { momentsOf } from "./matchStory.js";

const WINNING_IDEAS = [
  "ha accettato di lasciare il pallone agli avversari, per colpire appena si apriva il campo",
  "ha vinto la partita sulle corsie esterne, dove ha sempre avuto un uomo in più",
  "ha pressato alto la prima costruzione, raccogliendo quasi tutte le seconde palle",
  "ha tenuto i reparti stretti in trenta metri, senza concedere spazio tra le linee",
];

function angleOfDraw({ match, record }, random) {
  const { homeTeam, awayTeam, homeScore } = match;
  const names = `${homeTeam.shortName} e ${awayTeam.shortName}`;
  const titles =
    homeScore === 0
      ? [`vincono le difese: ${names} non si fanno male`]
      : [`botta e risposta tra ${names}`, `un punto a testa per ${names}`];
  return {
    title: random.pick(titles),
    lead: `finisce ${homeScore}-${homeScore} tra ${names}, e nessuna delle due può dirsi derubata.`,
    key: `Le squadre di ${record.lineups.home.coach} e ${record.lineups.away.coach} si sono schierate a specchio, e la gara si è decisa nei duelli: tanti vinti da una parte quanti dall'altra.`,
  };
}

function angleOfWin({ match, record }, random) {
  const side = match.homeScore > match.awayScore ? "home" : "away";
  const [winner, loser] = [teamOn(match, side), teamOn(match, otherSide(side))];
  const [fewer, more] = [match.homeScore, match.awayScore].sort((first, second) => first - second);
  const titles = [
    more - fewer === 1
      ? `${theTeam(winner)} la spunta di misura, ${theTeam(loser)} recrimina`
      : `${theTeam(winner)} non fa sconti: ${more}-${fewer} ${theTeam(loser, "a")}`,
    side === "home"
      ? `${theTeam(winner)} fa valere il fattore campo contro ${theTeam(loser)}`
      : `colpo ${theTeam(winner, "di")} in casa ${theTeam(loser, "di")}`,
  ];
  return {
    title: random.pick(titles),
    lead: `${theTeam(winner)} batte ${more}-${fewer} ${theTeam(loser)} e si prende tre punti che pesano.`,
    key: `La squadra di ${record.lineups[side].coach} ${random.pick(WINNING_IDEAS)}. ${record.lineups[otherSide(side)].coach} non ha trovato la contromossa in tempo.`,
  };
}

/** A report's fields. Scores, names and minutes are the match's own; the colour is invented. */
export function writeReport(state, random) {
  const { match, record } = state;
  const angle = (match.homeScore === match.awayScore ? angleOfDraw : angleOfWin)(state, random);
  const moments = momentsOf(state);
  const sentences = moments.map(({ sentence }) => sentence);
  const firstHalfCount = moments.filter(({ minute }) => minute <= lastMinuteOf(match, 1)).length;
  const [best] = bestFirst(performancesOf(state));
  const bookings = record.events.filter(({ type }) => type === "yellow").length;

  const body = textOf(
    [
      angle.lead,
      `Al ${match.ground.name} si giocava per la ${match.matchday}ª giornata del campionato ${match.competition.name}.`,
    ],
    [
      random.pick([
        "Si parte a ritmo alto.",
        "L'avvio è ruvido, con molti contrasti a metà campo.",
        "Le squadre partono senza fare calcoli.",
      ]),
      ...sentences.slice(0, firstHalfCount),
      firstHalfCount === 0 && "Le occasioni però sono poche, e al riposo si va a reti inviolate.",
    ],
    [
      random.pick([
        "Nella ripresa le squadre si allungano.",
        "Dopo l'intervallo sale l'intensità.",
        "Il secondo tempo è più spezzettato.",
      ]),
      ...sentences.slice(firstHalfCount),
      firstHalfCount === moments.length &&
        "I portieri fanno buona guardia, e il risultato non cambia più.",
    ],
    [
      `Al triplice fischio di ${record.referee} gli applausi più convinti sono per ${best.name}, il migliore in campo.`,
    ],
  );
  const discipline =
    bookings === 0
      ? "Gara corretta, senza nemmeno un ammonito."
      : `Sul taccuino dell'arbitro ${countOf(bookings, "ammonizione", "ammonizioni")}.`;
  return { title: capitalize(angle.title), body, analysis: textOf([angle.key, discipline]) };
}
