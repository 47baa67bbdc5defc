import * as z from "zod";
import { Refusal } from "./refusal.js";
import { firstYearOf, seasonStartingIn } from "./time.js";

function defaultMessage(issue) {
  const isMissing = issue.input === undefined || issue.input === null || issue.input === "";
  return isMissing ? "Manca un dato obbligatorio." : "Un dato ha un valore non valido.";
}

z.config({ customError: defaultMessage });

export { z };

// Ids become parts of Firestore paths and map keys, which reserve slashes, dots and `__name__`.
export const idSchema = z
  .string("Manca un identificativo.")
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, "Identificativo non valido.")
  .refine((id) => !(id in Object.prototype), "Identificativo non valido.");

export const idInputSchema = z.object({ id: idSchema });

// Firestore cannot store half of an emoji, which a text that was cut short can end with.
const hasWholeCharacters = (text) => !/[\ud800-\udfff]/u.test(text);

function textOf(label, maxLength, notTextMessage) {
  return z
    .string(notTextMessage)
    .trim()
    .max(maxLength, `${label}: al massimo ${maxLength} caratteri.`)
    .refine(hasWholeCharacters, `${label}: c'è un carattere illeggibile.`);
}

export function requiredText(label, maxLength) {
  const missingMessage = `${label}: campo obbligatorio.`;
  return textOf(label, maxLength, missingMessage).min(1, missingMessage);
}

/** Text that may be left out or blank; either way it is stored as null. */
export function optionalText(label, maxLength) {
  return textOf(label, maxLength, `${label}: serve un testo.`)
    .nullish()
    .transform((text) => text || null);
}

export function wholeNumber(label, minimum, maximum) {
  const message = `${label}: serve un numero intero da ${minimum} a ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

const SEASON_MESSAGE = "Scrivi la stagione come 2024/25.";

export const seasonSchema = z
  .string(SEASON_MESSAGE)
  .trim()
  .regex(/^(19|20)\d\d\/\d\d$/, SEASON_MESSAGE)
  .refine((season) => season === seasonStartingIn(firstYearOf(season)), SEASON_MESSAGE);

export function hasNoRepeats(values) {
  return new Set(values).size === values.length;
}

export function parseInput(schema, input) {
  const outcome = schema.safeParse(input);
  if (outcome.success) return outcome.data;

  const fields = {};
  for (const issue of outcome.error.issues.slice(0, 50)) {
    fields[issue.path.join(".")] ??= issue.message;
  }
  throw new Refusal("invalid-argument", outcome.error.issues[0].message, fields);
}
