import { Refusal } from "../domain/refusal.js";
import { z } from "../domain/schema.js";
import { TRUTH_SCHEMAS } from "./collections.js";

export function damagedDocument(path, field) {
  const message = `Nei dati salvati manca o è danneggiato il campo «${field}» di ${path}. Avvisa chi gestisce il server.`;
  return Object.assign(new Refusal("data-loss", message), { damage: { path, field } });
}

export function collectionNameOf(path) {
  return path.split("/").at(-2);
}

/**
 * A source of truth with an empty value in each field that it lacks. Refuses one that lacks a field
 * which has no such value. A whole document is not parsed, so this costs a goal nothing.
 */
export function requireWhole(path, data) {
  const schema = TRUTH_SCHEMAS[collectionNameOf(path)];
  const isMissing = ([name, field]) =>
    data[name] === undefined && !(field instanceof z.ZodOptional);
  if (!Object.entries(schema.shape).some(isMissing)) return data;

  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw damagedDocument(path, wrongFieldsOf(schema, data)[0]);
}

function fieldsOfIssue({ path, keys }) {
  return keys ? keys.map((key) => [...path, key]) : [path];
}

function fieldsInOnlyOne(first, second) {
  const isNested = (value) => typeof value === "object" && value !== null;
  if (!isNested(first) || !isNested(second)) return [];

  return Object.keys({ ...first, ...second }).flatMap((key) => {
    if (first[key] === undefined || second[key] === undefined) return [[key]];
    return fieldsInOnlyOne(first[key], second[key]).map((path) => [key, ...path]);
  });
}

/** The fields, such as "clock.period", that are missing, unknown, or hold a wrong value. */
export function wrongFieldsOf(schema, data) {
  const parsed = schema.safeParse(data);
  // Parsing alone would not tell: it fills in defaults, and a form's schema drops unknown fields.
  const paths = parsed.success
    ? fieldsInOnlyOne(data, parsed.data)
    : parsed.error.issues.flatMap(fieldsOfIssue);
  return [...new Set(paths.map((path) => path.join(".")))];
}

/** The refusal that names the first wrong field in these sources of truth, or null. */
export function firstDamageIn(snapshots) {
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    const [field] = wrongFieldsOf(TRUTH_SCHEMAS[snapshot.ref.parent.id], snapshot.data());
    if (field) return damagedDocument(snapshot.ref.path, field);
  }
  return null;
}
