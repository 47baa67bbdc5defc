export const KIND_TEXTS = {
  calendar: {
    title: "Importa il calendario",
    rule: "Una riga per partita, sotto i nomi delle colonne.",
    required: ["Giornata", "Data", "Casa", "Ospite"],
    optional: ["Ora", "Campo", "Risultato"],
    example: "Giornata;Data;Casa;Ospite\n1;20/09/2026;Aurora;Borgo",
    added: ["partita aggiunta", "partite aggiunte"],
    changed: ["aggiornata", "aggiornate"],
  },
  roster: {
    title: "Importa le rose",
    rule: "Una riga per giocatore, sotto i nomi delle colonne.",
    required: ["Squadra", "Cognome"],
    optional: ["Nome", "Anno", "Ruolo"],
    example: "Squadra;Cognome;Nome;Anno\nAurora;Rossi;Mario;2012",
    added: ["giocatore aggiunto", "giocatori aggiunti"],
    changed: ["aggiornato", "aggiornati"],
  },
};
