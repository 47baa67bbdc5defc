import { invalidInput } from "../refusal.js";
import { optionalText, requiredText, wholeNumber, z } from "../schema.js";
import { searchFieldsOf, wordsOf } from "../search.js";
import { chosenTeamSchema } from "../teams/team.js";
import { inItaly } from "../time.js";
import { FIRST_VERSION } from "../versioning.js";

export const POSITION_LABELS = {
  GK: "Portiere",
  DF: "Difensore",
  MF: "Centrocampista",
  FW: "Attaccante",
};

const POSITIONS = Object.keys(POSITION_LABELS);
const YOUNGEST_AGE = 4;

export const birthYearSchema = wholeNumber("Anno di nascita", 1940, 2100);
export const positionSchema = z.enum(POSITIONS, "Ruolo non riconosciuto.");

export const playerSchema = z.object({
  firstName: optionalText("Nome", 60),
  lastName: requiredText("Cognome", 60),
  birthYear: birthYearSchema.nullable().default(null),
  teamId: chosenTeamSchema,
  position: positionSchema.nullable().default(null),
  strengths: z
    .array(requiredText("Punto di forza", 60))
    .max(10, "Al massimo 10 punti di forza.")
    .default([]),
});

/** Why nobody who plays at the instant `now` can have this birth year, or null. */
export function birthYearFaultOf({ birthYear }, now) {
  const latestYear = inItaly(now).year - YOUNGEST_AGE;
  if (birthYear === null || birthYear <= latestYear) return null;
  return `Anno di nascita: chi gioca è nato al più tardi nel ${latestYear}, non nel ${birthYear}.`;
}

export function requirePossibleBirthYear(fields, now) {
  const fault = birthYearFaultOf(fields, now);
  if (fault) throw invalidInput(fault, "birthYear");
}

/** What a new player holds besides their fields and what their team gives them. */
export function newPlayer(id) {
  const privacy = { hidden: false, distinctFrom: [], aliases: [], hasGuessableId: false };
  return { id, photoUrl: null, archived: false, ...privacy, ...FIRST_VERSION };
}

/** A player as a member of a team. One who joins it passes to its owner. */
export function playerIn(player, team) {
  const { ownerId } = player.teamId === team.id ? player : team;
  const { id: teamId, name: teamName, clubId, category } = team;
  return { ...player, ownerId, teamId, teamName, clubId, category };
}

/** A player's private details with their fields set. `team` is the team that `fields` names. */
export function playerWith(player, fields, team) {
  return { ...playerIn(player, team), ...fields, sortName: sortNameOf(fields) };
}

/** Hiding deletes the photo for good; showing the player again brings back only the name. */
export function hiddenPlayer(player) {
  return { ...player, hidden: true, photoUrl: null };
}

export function sortNameOf({ firstName, lastName }) {
  return wordsOf(`${lastName} ${firstName ?? ""}`).join(" ");
}

export function fullNameOf({ firstName, lastName }) {
  return firstName ? `${firstName} ${lastName}` : lastName;
}

function initialsOf({ firstName, lastName }) {
  return [firstName, lastName]
    .filter(Boolean)
    .map(([initial]) => `${initial.toUpperCase()}.`)
    .join(" ");
}

/** The only name that anyone but the player's owner is given. */
export function publicNameOf(player) {
  return player.hidden ? initialsOf(player) : fullNameOf(player);
}

/** The document that anyone may read. */
export function publicPlayerOf(player) {
  const { id, teamId, teamName, category, ownerId, archived, hidden } = player;
  const name = publicNameOf(player);
  const identity = hidden
    ? { photoUrl: null, sortName: name.toLowerCase(), ...searchFieldsOf({ names: [] }) }
    : {
        photoUrl: player.photoUrl,
        sortName: player.sortName,
        ...(player.mergedIds && { mergedIds: player.mergedIds }),
        ...searchFieldsOf({ names: [name] }),
      };
  return { id, name, teamId, teamName, category, ownerId, archived, hidden, ...identity };
}

/** What subscribers are told of a player, besides their figures. */
export function biographyOf({ hidden, birthYear, position, strengths }) {
  if (hidden) return { birthYear: null, position: null, strengths: [] };
  return { birthYear, position, strengths };
}

/** The part of a player that the records of their matches carry. */
export function playerSummaryOf(player) {
  const { birthYear, position } = biographyOf(player);
  return { name: publicNameOf(player), birthYear, position };
}
