import { FlatList } from "react-native";
import { categoryAndAreaOf } from "../../../functions/domain/competitions/directory.js";
import { destinationsOf, teamIdsPlacedIn } from "../../../functions/domain/seasons/placements.js";
import { Icon } from "../../components/Icon.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Sheet } from "../../components/Sheet.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const NOWHERE = {
  id: null,
  title: "Nessuno dei miei gironi",
  subtitle: "Non si iscrive, o va dove non la segui tu",
};

/** Asks in which of the `open` competitions a team will play. `onChoose` gets an id, or null. */
export function DestinationSheet({ placement, placements, open, onChoose, onClose }) {
  const chosenId = placement.destination?.id ?? null;
  const options = destinationsOf(placement.origin, open).map((competition) => {
    const teams = countOf(teamIdsPlacedIn(competition, placements).length, "squadra", "squadre");
    const { id, name } = competition;
    return { id, title: name, subtitle: `${categoryAndAreaOf(competition)} · ${teams}` };
  });

  return (
    <Sheet
      title={placement.team.name}
      subtitle="Dove gioca la prossima stagione?"
      onClose={onClose}
    >
      <FlatList
        data={[NOWHERE, ...options]}
        keyExtractor={({ id }) => String(id)}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { id, ...texts } }) => (
          <ListRow
            {...texts}
            role="radio"
            aria-checked={id === chosenId}
            trailing={id === chosenId ? <Icon name="checkmark" color={colors.cyan} /> : null}
            onPress={() => onChoose(id)}
          />
        )}
      />
    </Sheet>
  );
}
