/**
 * A request that we turn down on purpose. `code` is a Cloud Functions error code, `message` is
 * Italian and is shown as it is, and `fields` maps a form field's path to its own message.
 * `reason` names a refusal that the app treats in a way of its own.
 */
export class Refusal extends Error {
  constructor(code, message, fields = {}, reason = null) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.fields = fields;
    this.reason = reason;
  }
}

export function invalidInput(message, field) {
  return new Refusal("invalid-argument", message, field ? { [field]: message } : {});
}

export function notPossibleNow(message) {
  return new Refusal("failed-precondition", message);
}

export function notFound(message) {
  return new Refusal("not-found", message);
}

export function notAllowed(message) {
  return new Refusal("permission-denied", message);
}
