import { requiredText, z } from "../../../functions/domain/schema.js";

const email = z
  .string()
  .trim()
  .max(254, "L'email può avere al massimo 254 caratteri.")
  .pipe(z.email("Scrivi un indirizzo email valido."));
const displayName = requiredText("Nome", 60);
const password = z.string().min(1, "Scrivi la password.");
const newPassword = z
  .string()
  .min(8, "La password deve avere almeno 8 caratteri.")
  .max(128, "La password può avere al massimo 128 caratteri.");

export const signInSchema = z.object({ email, password });
export const registrationSchema = z.object({ displayName, email, password: newPassword });
export const passwordResetSchema = z.object({ email });
export const displayNameSchema = z.object({ displayName });
