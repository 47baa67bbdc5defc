import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { isLive } from "../../../functions/domain/match/status.js";
import {
  hasOtherTeams,
  isResultOf,
  resultOf,
} from "../../../functions/domain/proposals/clubResults.js";
import { colors } from "../../theme/tokens.js";

const SECTION_TITLES = {
  due: "Risultati da dare",
  sent: "Già dati",
  live: "Seguite in diretta",
  played: "Giocate",
  upcoming: "Prossime partite",
};

const LOOKS = {
  refused: { label: "Non inviato", icon: "alert-circle-outline", color: colors.red },
  unsent: { label: "Ancora sul telefono", icon: "cloud-upload-outline", color: colors.amber },
  pending: { label: "In attesa", icon: "time-outline", color: colors.amber },
  published: { label: "Pubblicato", icon: "checkmark", color: colors.green },
  declined: { label: "Non accettato", icon: "close", color: colors.red },
};

const SCORERS_FATES = {
  pending: "Qualche marcatore aspetta la redazione.",
  declined: "La redazione non ha usato i tuoi marcatori.",
};

export function takesClubResult(match, today) {
  return resultLockOf(match, today) === null;
}

function sectionOf(match, today, sent) {
  if ([LOOKS.unsent, LOOKS.pending].includes(fateOf(match, sent)?.look)) return "sent";
  if (match.status === "finished") return "played";
  if (!takesClubResult(match, today)) return "upcoming";
  return isLive(match) ? "live" : "due";
}

/** Rows of `{ id, title }` and `{ id, match }`. Each section starts nearest to today. */
export function clubAgendaOf(matches, today, sentFor) {
  const byKickoff = [...matches].sort((first, second) => first.kickoff - second.kickoff);
  return Object.entries(SECTION_TITLES).flatMap(([section, title]) => {
    const rows = byKickoff
      .filter((match) => sectionOf(match, today, sentFor(match.id)) === section)
      .map((match) => ({ id: match.id, match }));
    if (section !== "upcoming") rows.reverse();
    return rows.length === 0 ? [] : [{ id: section, title }, ...rows];
  });
}

/** What became of a correspondent's result, as a pill's `look` and a `sentence`; null if they sent none. */
export function fateOf(match, { proposal, unsent }) {
  if (!unsent && !proposal) return null;
  const result = unsent?.command ?? resultOf(proposal);
  const yours = `Il tuo ${formatFullScore(result)}`;
  const fate = (name, sentence) => ({ look: LOOKS[name], sentence });

  if (unsent?.refusal) return fate("refused", `${yours} non è arrivato. ${unsent.refusal}`);
  if (unsent) return fate("unsent", `${yours} parte appena c'è segnale, con l'app aperta.`);
  if (hasOtherTeams(match, proposal.club.teamIds)) {
    return fate("declined", "Le squadre sono cambiate dopo il tuo invio: riscrivi il risultato.");
  }
  if (isResultOf(match, result)) {
    const hasScorers = Object.values(result.scorers).flat().length > 0;
    return fate(
      "published",
      `${yours} è online. ${(hasScorers && SCORERS_FATES[proposal.status]) || "Grazie!"}`,
    );
  }
  if (proposal.status === "pending") return fate("pending", `${yours} è arrivato in redazione.`);
  return fate("declined", `${yours} non è stato pubblicato.`);
}
