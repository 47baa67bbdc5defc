import { Timestamp } from "firebase-admin/firestore";
import { z } from "../../functions/domain/schema.js";
import { DERIVED_COLLECTIONS, TRUTH_SCHEMAS } from "../../functions/schemas/collections.js";
import { collectionNameOf, wrongFieldsOf } from "../../functions/schemas/damage.js";

const DECODERS = {
  nullValue: () => null,
  integerValue: Number,
  timestampValue: ({ seconds, nanos }) => new Timestamp(Number(seconds), nanos),
  arrayValue: ({ values }) => values.map(decodeValue),
  mapValue: decodeFields,
};

function decodeValue(value) {
  const content = value[value.valueType];
  return value.valueType in DECODERS ? DECODERS[value.valueType](content) : content;
}

function decodeFields({ fields }) {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, decodeValue(value)]),
  );
}

// An update is held to the fields that it names. Of one that changes only the inside of a field, or
// has Firestore work out the value, only the field's name can be checked.
function wrongFieldsOfUpdate({ shape }, data, { updateMask, updateTransforms }) {
  const paths = [...updateMask.fieldPaths, ...updateTransforms.map(({ fieldPath }) => fieldPath)];
  const unknown = paths.filter((path) => !(path.split(".")[0] in shape));
  const replaced = updateMask.fieldPaths.filter((path) => path in shape);
  const wrong = replaced.flatMap((field) => {
    const written = field in data ? { [field]: data[field] } : {};
    return wrongFieldsOf(z.object({ [field]: shape[field] }), written);
  });
  return [...unknown, ...wrong];
}

/** What is wrong with a Write of Firestore's protocol, going by functions/schemas. */
export function faultsOfWrite(write) {
  if (!write.update) return [];
  const collection = collectionNameOf(write.update.name);
  if (DERIVED_COLLECTIONS.includes(collection)) return [];
  const schema = TRUTH_SCHEMAS[collection];
  if (!schema) return [`${collection} is not declared in functions/schemas/collections.js`];

  const data = decodeFields(write.update);
  const fields = write.updateMask
    ? wrongFieldsOfUpdate(schema, data, write)
    : wrongFieldsOf(schema, data);
  return fields.map((field) => `${collection}: "${field}" does not fit its schema`);
}
