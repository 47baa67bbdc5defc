import { FormLoader } from "../../newsroom/forms/FormLoader.js";
import { PlayerForm } from "../../newsroom/playerDesk/PlayerForm.js";
import { usePlayerDetails } from "../../newsroom/playerDesk/usePlayerDetails.js";

export default function PlayerFormScreen({ route }) {
  const { playerId, preset } = route.params;
  const isNew = !playerId;
  const query = usePlayerDetails(playerId, { enabled: !isNew });

  return (
    <FormLoader
      title={isNew ? "Nuovo giocatore" : "Modifica il giocatore"}
      query={query}
      isNew={isNew}
    >
      {(player, title) => <PlayerForm title={title} player={player} preset={preset} />}
    </FormLoader>
  );
}
