import { Refusal } from "../../../functions/domain/refusal.js";

// By the `code` of the errors that Billing throws.
const MESSAGES = {
  unreachable: "Lo store non risponde. Controlla la connessione e riprova.",
  unavailable:
    "Su questo telefono gli acquisti non sono disponibili. Controlla l'account dello store.",
  alreadyOwned:
    "Per lo store hai già fatto questo acquisto. Usa «Ripristina acquisti» nel Profilo.",
  failed: "Il pagamento non è andato a buon fine. Controlla il metodo di pagamento e riprova.",
};

/** What a call to Billing gives, with its failure turned into a Refusal that can be shown. */
export async function askStore(promise) {
  try {
    return await promise;
  } catch (error) {
    throw new Refusal("unavailable", MESSAGES[error.code] ?? MESSAGES.unreachable);
  }
}
