import { z } from "../schema.js";

// A code may be read out over the phone, so it has no 0, O, 1, I or L. Twelve of these make 59 bits.
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const CODE_LENGTH = 12;
export const INVITATION_DAYS = 7;

const CODE_MESSAGE = `Il codice ha ${CODE_LENGTH} lettere e cifre, senza 0, 1, I, L e O.`;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const joinSchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .max(4 * CODE_LENGTH, CODE_MESSAGE)
    .transform((typed) => typed.toUpperCase().replace(/[^A-Z0-9]/g, ""))
    .refine((code) => CODE_PATTERN.test(code), CODE_MESSAGE),
});

/** "K7QM-2XHD-9RTA" */
export function formatCode(code) {
  return code.match(/.{4}/g).join("-");
}
