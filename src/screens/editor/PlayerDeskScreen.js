import { fullNameOf } from "../../../functions/domain/players/player.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { useAccount } from "../../hooks/useAccount.js";
import { DeskPage } from "../../newsroom/desk/DeskPage.js";
import { subtitleOf } from "../../newsroom/desk/labels.js";
import { PlayerDesk } from "../../newsroom/playerDesk/PlayerDesk.js";
import { useDeskPlayer } from "../../newsroom/playerDesk/useDeskPlayer.js";
import { usePlayerDetails } from "../../newsroom/playerDesk/usePlayerDetails.js";

export default function PlayerDeskScreen({ route }) {
  const { playerId } = route.params;
  const query = useDeskPlayer(playerId);
  const player = query.data;
  const isOwner = player?.ownerId === useAccount().userId;
  const isNameSecret = isOwner && player.hidden;
  const { data: details } = usePlayerDetails(playerId, { enabled: isNameSecret });
  const name = isNameSecret && details ? fullNameOf(details) : player?.name;

  return (
    <DeskPage
      title={name ?? "Giocatore"}
      subtitle={player && subtitleOf(player, player.teamName, CATEGORY_LABELS[player.category])}
      query={query}
    >
      <PlayerDesk player={player} />
    </DeskPage>
  );
}
