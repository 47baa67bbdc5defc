import { CompetitionRow, PlayerRow, TeamRow } from "../../football/pickers/EntityRows.js";

/** How the Editor tab lists each collection. */
export const OWNED_KINDS = {
  competitions: {
    EntityRow: CompetitionRow,
    searchLabel: "Cerca per nome",
    shelves: { active: "In uso", archived: "In archivio" },
    routeOf: ({ id }) => ["CompetitionDesk", { competitionId: id }],
    form: { route: "CompetitionForm", label: "Nuova competizione" },
    empty: {
      icon: "trophy-outline",
      title: "Nessuna competizione",
      sentence: "Creane una: poi importi calendario e rose da un foglio.",
    },
  },
  teams: {
    EntityRow: TeamRow,
    searchLabel: "Cerca tra le tue squadre",
    shelves: { active: "In uso", archived: "In archivio" },
    routeOf: ({ id }) => ["TeamDesk", { teamId: id }],
    form: { route: "TeamForm", label: "Nuova squadra" },
    empty: {
      icon: "shield-outline",
      title: "Nessuna squadra",
      sentence: "Nascono da sole quando importi il calendario di una competizione.",
    },
  },
  players: {
    EntityRow: PlayerRow,
    searchLabel: "Cerca tra i tuoi giocatori",
    shelves: { active: "In uso", archived: "In archivio", hidden: "Nascosti" },
    routeOf: ({ id }) => ["PlayerDesk", { playerId: id }],
    form: { route: "PlayerForm", label: "Nuovo giocatore" },
    empty: {
      icon: "person-outline",
      title: "Nessun giocatore",
      sentence: "Dalla pagina di una competizione importi tutte le rose in una volta.",
    },
  },
};
