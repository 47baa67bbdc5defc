import { Refusal } from "../../functions/domain/refusal.js";

const MESSAGES = {
  unreachable: "Lo store non risponde. Controlla la connessione e riprova.",
  unsupported:
    "Su questo telefono gli acquisti non sono disponibili. Controlla l'account dello store.",
  notOnSale: "Questo prodotto non è in vendita al momento.",
  alreadyOwned:
    "Per lo store questo acquisto è già tuo, o in attesa di pagamento. Prova «Ripristina acquisti».",
  earlierPaymentOpen:
    "Lo store vende un pacchetto così alla volta, e il pagamento di quello precedente è ancora aperto. Riprova quando è concluso.",
  notRestored:
    "Lo store non ha completato il ripristino. Controlla la connessione, e accedi se te lo chiede.",
  failed: "Il pagamento non è andato a buon fine. Controlla il metodo di pagamento e riprova.",
};

/** What Billing throws. `code` is one of the keys above. */
export function billingError(code) {
  return new Refusal(code, MESSAGES[code]);
}
