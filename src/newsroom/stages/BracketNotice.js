import { Icon } from "../../components/Icon.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery, useLiveQuery } from "../../hooks/useFirestore.js";
import { colors } from "../../theme/tokens.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { waitingBracketsSource } from "./queries.js";

function WaitingBracket({ bracket: { id, tasks } }) {
  const competition = useFirestoreQuery(competitionSource(id)).data;
  return (
    <Menu>
      <LinkRow
        leading={<Icon name="git-network-outline" color={colors.amber} size={22} />}
        title="Un tabellone ti aspetta"
        subtitle={[competition?.name, tasks[0].name].filter(Boolean).join(" · ")}
        to="CompetitionDesk"
        params={{ competitionId: id, section: "stages" }}
      />
    </Menu>
  );
}

/** Redazione's way to a bracket that waits for its owner, for as long as there is one. */
export function BracketNotice() {
  const { userId } = useAccount();
  const [bracket] = useLiveQuery(waitingBracketsSource(userId)).data ?? [];
  return bracket ? <WaitingBracket bracket={bracket} /> : null;
}
