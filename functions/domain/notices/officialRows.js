import { fitsScope, namesCompetition } from "../competitions/scope.js";
import { daysBetween } from "../time.js";
import { preferring } from "./fixtures.js";
import { looseCandidates } from "./pairs.js";
import { DOUBTS } from "./readings.js";

const LONGEST_MOVE_DAYS = 240;

/** A comunicato's heading is complete: one that names no cup is not a cup's. */
export function fitsHeading(own, heading) {
  const isAlike = own.marks.every((mark) => heading.marks.includes(mark));
  return fitsScope(own, heading) && (isAlike || !namesCompetition(heading));
}

/** Whether any competition of the newsroom could be the one under a heading. */
export function isFollowed(heading, { scopes }) {
  return scopes.some((own) => fitsHeading(own, heading));
}

/** The federation writes a club's whole name, so a club that it only resembles gives way. */
export function bestNamed(fixtures, { namings }) {
  const whole = preferring(fixtures, (fixture) => namings.get(fixture).isWhole);
  const isOneCompetition = new Set(whole.map(({ competition }) => competition)).size === 1;
  return preferring(whole, (fixture) => isOneCompetition && namings.get(fixture).isLiteral);
}

/** Two clubs can meet on the same matchday two years running. */
export function isOfAnotherSeason(fixture, day) {
  return Math.abs(daysBetween(fixture.day, day)) > LONGEST_MOVE_DAYS;
}

export function aboutUnclearNames(scanned, isPossible) {
  return { candidates: looseCandidates(scanned, isPossible), doubt: DOUBTS.unclearName };
}
