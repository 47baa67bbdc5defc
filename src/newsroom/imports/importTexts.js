import { colors } from "../../theme/tokens.js";

/** In the order in which they need the editor's attention. */
export const ROW_OUTCOMES = {
  wrong: { singular: "errata", plural: "errate", color: colors.red },
  kept: { singular: "protetta", plural: "protette", color: colors.amber },
  changed: { singular: "modificata", plural: "modificate", color: colors.cyan },
  new: { singular: "nuova", plural: "nuove", color: colors.green },
  unchanged: { singular: "invariata", plural: "invariate", color: colors.secondary },
  skipped: { singular: "ignorata", plural: "ignorate", color: colors.secondary },
};

export const KIND_TEXTS = {
  calendar: {
    title: "Importa il calendario",
    rule: "Una riga per partita, sotto i nomi delle colonne.",
    required: ["Data", "Casa", "Ospite"],
    optional: ["Giornata", "Ora", "Campo", "Indirizzo", "Risultato", "Girone"],
    example: "Giornata;Data;Casa;Ospite\n1;20/09/2026;Aurora;Borgo",
    added: ["partita aggiunta", "partite aggiunte"],
    changed: ["partita aggiornata", "partite aggiornate"],
  },
  roster: {
    title: "Importa le rose",
    rule: "Una riga per giocatore, sotto i nomi delle colonne.",
    required: ["Cognome"],
    optional: ["Squadra", "Nome", "Anno", "Ruolo"],
    example: "Squadra;Cognome;Nome;Anno\nAurora;Rossi;Mario;2012",
    added: ["giocatore aggiunto", "giocatori aggiunti"],
    changed: ["giocatore aggiornato", "giocatori aggiornati"],
  },
};
