import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { countOf } from "../../utils/numbers.js";

const FIELD_NAMES = {
  firstName: "nome",
  birthYear: "anno di nascita",
  position: "ruolo",
  photoUrl: "foto",
  strengths: "punti di forza",
};

const UNDO = {
  icon: "arrow-undo-outline",
  title: "Puoi annullare per un anno",
  subtitle: "Dalla scheda che resta, anche dopo nuove partite.",
};

function effectsOnPlayers({ effects }) {
  const { matchCounts, goalCounts, filledFields, hides, deletesPhoto } = effects;
  const figures = (matches, goals) => `${countOf(matches, "partita", "partite")} e ${goals} gol`;
  return [
    {
      icon: "football-outline",
      title: `Una sola carriera: ${figures(matchCounts[0] + matchCounts[1], goalCounts[0] + goalCounts[1])}`,
      subtitle: `La scheda che sparisce porta ${figures(matchCounts[1], goalCounts[1])}.`,
    },
    filledFields.length > 0 && {
      icon: "create-outline",
      title: "Prende i dati che le mancano",
      subtitle: `Dall'altra scheda: ${filledFields.map((field) => FIELD_NAMES[field]).join(", ")}.`,
    },
    hides && {
      icon: "eye-off-outline",
      title: "Il giocatore sarà nascosto",
      subtitle: "I link alla scheda che sparisce non funzioneranno più.",
      isWarning: true,
    },
    deletesPhoto && {
      icon: "image-outline",
      title: hides ? "La foto viene eliminata" : "Resta solo una foto",
      subtitle: "Una foto eliminata non torna, nemmeno se annulli.",
      isWarning: true,
    },
  ];
}

function effectsOnTeams({ kept, gone, effects }) {
  const competitions = countOf(gone.competitionCount, "competizione", "competizioni");
  return [
    {
      icon: "trophy-outline",
      title: `Riceve ${competitions} e ${countOf(effects.playerCount, "giocatore", "giocatori")}`,
      subtitle: `Risultati e punti non cambiano, e vanno a nome «${kept.name}».`,
    },
    kept.category !== gone.category && {
      icon: "layers-outline",
      title: `La categoria sarà ${CATEGORY_LABELS[kept.category]}`,
      subtitle: `La scheda che sparisce è di ${CATEGORY_LABELS[gone.category]}.`,
      isWarning: true,
    },
    effects.dropsAnalysis && {
      icon: "document-text-outline",
      title: "L'analisi sparisce con la sua scheda",
      subtitle: "Torna come bozza se annulli l'unione.",
      isWarning: true,
    },
  ];
}

/** What a merge will do, as `{ icon, title, subtitle, isWarning }`, from the server's preview. */
export function effectsOf(kind, preview) {
  const followers = {
    icon: "star-outline",
    title: "Chi segue l'altra seguirà questa",
    subtitle: preview.effects.hides ? null : "Anche i vecchi link portano qui.",
  };
  const own = kind === "player" ? effectsOnPlayers(preview) : effectsOnTeams(preview);
  return [...own, followers, UNDO].filter(Boolean);
}
