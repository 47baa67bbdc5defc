import { daySchema } from "../match/fixture.js";
import { idSchema, optionalText, wholeNumber, z } from "../schema.js";
import { wordsOf } from "../search.js";
import { chosenTeamSchema } from "../teams/team.js";
import { daysBetween } from "../time.js";

// A sanction is a decision of the sporting judge about one person, after their team's match of
// `day`. It bans for some "matches", for some matches because of "yellows", or "until" a day. Or it
// is a "warning" that the next yellow bans, or it has "lifted" what that match's cards would bring.

const BAN_KINDS = ["matches", "yellows", "until"];
const KINDS_WITH_MATCHES = ["matches", "yellows"];
const KINDS_WITH_YELLOWS = ["yellows", "warning"];

// A notice files Saturday's and Monday's matches under Sunday's date.
const SAME_ROUND_DAYS = 2;

const orNull = (schema) => schema.nullable().default(null);

export const MAX_BAN_MATCHES = 40;

export const termsSchema = z.object({
  kind: z.enum([...BAN_KINDS, "warning", "lifted"], "Scegli il provvedimento."),
  matches: orNull(wholeNumber("Giornate", 1, MAX_BAN_MATCHES)),
  until: orNull(daySchema),
  // Null for a ban that holds from the team's next match.
  startsOn: orNull(daySchema),
  // The judge's own count, where the notice gives it.
  yellowCount: orNull(wholeNumber("Ammonizioni", 1, 99)),
});

function checkSanction({ role, playerId, name, kind, matches, until, day }, { addIssue }) {
  const refuse = (field, message) => addIssue({ code: "custom", path: [field], message });

  const isInRoster = role === "player" && playerId !== null;
  if (!isInRoster && !name) refuse("name", "Indica chi riguarda il provvedimento.");
  if (takesMatches({ kind }) && !matches) refuse("matches", "Indica quante giornate.");
  if (kind === "until" && !(until > day)) refuse("until", "Scegli un giorno dopo la partita.");
}

export const sanctionSchema = termsSchema
  .extend({
    competitionId: idSchema,
    teamId: chosenTeamSchema,
    role: z.enum(["player", "coach", "official"], "Ruolo non riconosciuto.").default("player"),
    playerId: orNull(idSchema),
    name: optionalText("Nome", 121),
    day: daySchema,
  })
  .superRefine(checkSanction);

export function isBan({ kind }) {
  return BAN_KINDS.includes(kind);
}

export function takesMatches({ kind }) {
  return KINDS_WITH_MATCHES.includes(kind);
}

export function countsYellows({ kind }) {
  return KINDS_WITH_YELLOWS.includes(kind);
}

/** What a sanction imposes, with null in the fields that its kind has no use for. */
export function termsOf({
  kind,
  matches = null,
  until = null,
  startsOn = null,
  yellowCount = null,
}) {
  return {
    kind,
    matches: takesMatches({ kind }) ? matches : null,
    until: kind === "until" ? until : null,
    startsOn: isBan({ kind }) ? startsOn : null,
    yellowCount: countsYellows({ kind }) ? yellowCount : null,
  };
}

export function haveSameTerms(first, second) {
  return ["kind", "matches", "until"].every((field) => first[field] === second[field]);
}

export function initialsOfName(name) {
  return name
    .split(/\s+/)
    .map(([initial]) => `${initial.toUpperCase()}.`)
    .join(" ");
}

// A notice puts the surname first.
const keyOfName = (name) => wordsOf(name).sort().join(" ");

export function personKeyOf({ playerId, teamId, name }) {
  return playerId ?? `${teamId} ${keyOfName(name)}`;
}

/** Whether a sanction or a ban is of a `{ teamId, playerId, name }`. It may hold only initials. */
export function isOfPerson(sanction, { teamId, playerId, name, role = "player" }) {
  if (sanction.playerId && playerId) return sanction.playerId === playerId;
  if (sanction.teamId !== teamId || sanction.role !== role) return false;
  // A hidden player's own name is already initials, so they never mean a teammate who shares them.
  const names = playerId ? [name] : [name, initialsOfName(name)];
  return names.map(keyOfName).includes(keyOfName(sanction.name));
}

export function isSameRound(day, otherDay) {
  return Math.abs(daysBetween(day, otherDay)) <= SAME_ROUND_DAYS;
}

/** The one of the `stored` sanctions that answers the same deed. A match can bring a ban and a warning. */
export function findSameCase(stored, sanction) {
  const areApart = (one, other) => isBan(one) && other.kind === "warning";
  return stored
    .filter((other) => other.teamId === sanction.teamId && isSameRound(other.day, sanction.day))
    .filter((other) => !areApart(other, sanction) && !areApart(sanction, other))
    .find((other) => isOfPerson(other, sanction));
}
