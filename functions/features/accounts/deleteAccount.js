import { notPossibleNow } from "../../domain/refusal.js";
import { parseInput, z } from "../../domain/schema.js";
import { requireUser, roleRef } from "../../lib/guards.js";
import { eraseAccount } from "./accountData.js";

const inputSchema = z.object({
  confirmed: z.literal(true, "Conferma di voler eliminare l'account."),
});

export async function deleteAccount(context, request) {
  const userId = requireUser(request);
  parseInput(inputSchema, request.data);

  const roleRecord = await roleRef(context.db, userId).get();
  if (roleRecord.get("role") === "editor") {
    throw notPossibleNow(
      "Fai parte della redazione: chiedi prima di passare i tuoi contenuti a un collega e di toglierti il ruolo.",
    );
  }
  await eraseAccount(context, userId);
}
