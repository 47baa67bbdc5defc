import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";

export function InboxGuide() {
  return (
    <ListCard title="Che cosa puoi portare qui">
      <ListRow
        icon="chatbubbles-outline"
        title="Messaggi"
        subtitle="Risultati, marcatori e rinvii, in qualsiasi ordine"
      />
      <ListRow
        icon="document-text-outline"
        title="Comunicati"
        subtitle="Risultati, variazioni e squalifiche, anche in PDF"
      />
      <ListRow
        icon="calendar-outline"
        title="Calendari e rose"
        subtitle="Il PDF della federazione, CSV, XLSX o celle copiate"
      />
    </ListCard>
  );
}
