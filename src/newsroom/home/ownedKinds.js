import {
  ClubRow,
  CompetitionRow,
  GroundRow,
  PlayerRow,
  TeamRow,
} from "../../football/pickers/EntityRows.js";

const DUPLICATES = { icon: "copy-outline", title: "Possibili doppioni", to: "Duplicates" };

/** How the Editor tab lists each collection. */
export const OWNED_KINDS = {
  competitions: {
    tool: { icon: "leaf-outline", title: "Fine stagione", to: "SeasonEnd" },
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
  grounds: {
    title: "Campi",
    EntityRow: GroundRow,
    searchLabel: "Cerca tra i tuoi campi",
    shelves: { active: "In uso", archived: "In archivio" },
    routeOf: ({ id }) => ["GroundDesk", { groundId: id }],
    form: { route: "GroundForm", label: "Nuovo campo" },
    empty: {
      icon: "location-outline",
      title: "Nessun campo",
      sentence: "Dai a una società il suo campo, e ogni partita in casa ne avrà l'indirizzo.",
    },
  },
  clubs: {
    title: "Società",
    EntityRow: ClubRow,
    searchLabel: "Cerca tra le tue società",
    shelves: { active: "In uso", archived: "In archivio" },
    routeOf: ({ id }) => ["ClubDesk", { clubId: id }],
    form: { route: "TeamForm", label: "Nuova squadra" },
    empty: {
      icon: "shield-outline",
      title: "Nessuna società",
      sentence: "Ognuna nasce da sola con la sua prima squadra.",
    },
  },
  teams: {
    tool: { ...DUPLICATES, params: { kind: "team" } },
    related: ["clubs", "grounds"],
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
    tool: { ...DUPLICATES, params: { kind: "player" } },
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
