import { Avatar } from "../../components/Avatar.js";
import { Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { PlayerRow } from "../../football/pickers/EntityRows.js";

function OwnPlayerRow({ entity: { name, shirtNumber }, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={shirtNumber && `Maglia ${shirtNumber}`}
      onPress={onPress}
    />
  );
}

export function FoundPlayers({ title, players, onPick }) {
  if (players.length === 0) return null;
  return (
    <Stack gap={0}>
      <SectionLabel>{title}</SectionLabel>
      {players.map((player) => {
        const FoundRow = player.teamName ? PlayerRow : OwnPlayerRow;
        return <FoundRow key={player.id} entity={player} onPress={() => onPick(player)} />;
      })}
    </Stack>
  );
}
