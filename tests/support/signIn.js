import { openTab, tap, type } from "./phone.js";

export async function signIn({ email, password }) {
  await openTab("Profilo");
  await tap("Accedi");
  await type("Email", email);
  await type("Password", password);
  await tap("Accedi");
}
