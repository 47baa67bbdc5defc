import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";
import { usePendingMedia } from "../billing/usePendingPayments.js";
import { useCredits } from "./useCredits.js";

function newsOf(credits, pendingPayments) {
  if (credits.some(({ removed }) => removed)) return "Un acquisto è stato rimosso: hai un credito";
  if (credits.length > 0) return "Hai un credito da usare";
  return pendingPayments.length > 0 ? "Hai un pagamento in attesa" : null;
}

/** The Profile's way to My Media, which tells what waits there. */
export function MyMediaRow() {
  const navigation = useNavigation();
  const news = newsOf(useCredits(), usePendingMedia());
  return (
    <ListRow
      icon="images-outline"
      title="I miei acquisti"
      subtitle={news}
      onPress={() => navigation.navigate("MyMedia")}
    />
  );
}
