import { fullNameOf } from "../../../functions/domain/players/player.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { useAccount } from "../../hooks/useAccount.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { DELETED, subtitleOf } from "../../newsroom/desk/labels.js";
import { OwnerNotice } from "../../newsroom/desk/OwnerNotice.js";
import { AskForHandOver } from "../../newsroom/duplicates/AskForHandOver.js";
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
    <ScrollPage
      title={name ?? "Giocatore"}
      subtitle={player && subtitleOf(player, player.teamName, CATEGORY_LABELS[player.category])}
      query={query}
    >
      <CopiesProgress />
      <QueryState query={query} missing={DELETED}>
        {() =>
          isOwner ? (
            <PlayerDesk player={player} />
          ) : (
            <>
              <OwnerNotice ownerId={player.ownerId} />
              <AskForHandOver kind="player" entity={player} />
            </>
          )
        }
      </QueryState>
    </ScrollPage>
  );
}
