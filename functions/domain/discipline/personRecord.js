import { nextBanYellow, USUAL_BAN_YELLOWS } from "../competitions/banYellows.js";
import { countsYellows, isBan, termsOf } from "./sanction.js";

// An incident is what one match brought one person: `{ isStage, card, sanctions }`.

const NO_YELLOWS = { count: 0, warning: null };

/** Who a card or a sanction is of. Only a sanction has an id, and only that is confirmed. */
function subjectOf({ id = null, teamId, playerId, name, role = "player", day }) {
  return { sanctionId: id, isConfirmed: id !== null, teamId, playerId, name, role, day };
}

function settingFor({ isStage }, rules) {
  const field = isStage ? "cupBanYellows" : "leagueBanYellows";
  return rules?.[field] ?? USUAL_BAN_YELLOWS[field];
}

function countedCardOf({ card, sanctions }) {
  return sanctions.some(({ kind }) => kind === "lifted") ? null : card;
}

function countStatedBy({ kind, yellowCount }, countBefore, setting) {
  const banYellow = nextBanYellow(countBefore, setting);
  return yellowCount ?? (kind === "warning" ? banYellow - 1 : banYellow);
}

function yellowsAfter(before, incident, setting) {
  const card = countedCardOf(incident);
  const stated = incident.sanctions.find(countsYellows);
  if (!stated && !card?.yellow) return before;

  const count = stated ? countStatedBy(stated, before.count, setting) : before.count + 1;
  const isWarned = stated?.kind === "warning" || nextBanYellow(count, setting) === count + 1;
  return { count, warning: isWarned ? { ...subjectOf(stated ?? card), yellowCount: count } : null };
}

function bansFor(incident, yellowsBefore) {
  const decided = incident.sanctions.filter(isBan);
  if (decided.length > 0) return decided.map((one) => ({ ...subjectOf(one), ...termsOf(one) }));

  const card = countedCardOf(incident);
  if (!card) return [];
  const isOverruled = incident.sanctions.some(countsYellows);
  const reachesBan = card.yellow && yellowsBefore.warning !== null && !isOverruled;
  const matches = Number(card.red) + Number(reachesBan);
  const kind = reachesBan ? "yellows" : "matches";
  return matches > 0 ? [{ ...subjectOf(card), ...termsOf({ kind, matches }) }] : [];
}

/**
 * Follows one person's `incidents`, oldest first. Gives every one of their `bans`, and the
 * `warnings` that stand at the end: a league's yellows and its stages' are counted apart.
 */
export function followIncidents(incidents, rules) {
  const bans = [];
  const yellowsByPhase = new Map();
  for (const incident of incidents) {
    const before = yellowsByPhase.get(incident.isStage) ?? NO_YELLOWS;
    bans.push(...bansFor(incident, before));
    yellowsByPhase.set(
      incident.isStage,
      yellowsAfter(before, incident, settingFor(incident, rules)),
    );
  }
  const warnings = [...yellowsByPhase]
    .filter(([, { warning }]) => warning)
    .map(([isStage, { warning }]) => ({ ...warning, kind: "warning", isStage }));
  return { bans, warnings };
}
