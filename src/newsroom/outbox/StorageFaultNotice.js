import { Notice } from "../../components/Notice.js";
import { useOutboxSnapshot } from "./useOutbox.js";

export function StorageFaultNotice() {
  if (!useOutboxSnapshot().hasStorageFault) return null;
  return (
    <Notice tone="error">
      {
        "Il telefono non riesce a salvare. Libera spazio, e tieni aperta l'app finché non è tutto inviato."
      }
    </Notice>
  );
}
