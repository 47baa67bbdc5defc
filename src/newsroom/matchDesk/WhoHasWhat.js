import { PART_LABELS, partsOwnedBy } from "../../../functions/domain/match/coverage.js";
import { ListRow } from "../../components/ListRow.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { useAccount } from "../../hooks/useAccount.js";
import { Menu } from "../desk/Menu.js";
import { useStaffNames } from "../desk/useStaff.js";

/** For each colleague who works on some of these matches, which ones and on which parts. */
export function WhoHasWhat({ matches }) {
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const editorIds = [...new Set(matches.flatMap((match) => match.editorIds))];

  function rowsOf(editorId) {
    return matches
      .filter((match) => match.editorIds.includes(editorId))
      .map((match) => {
        const parts = partsOwnedBy(editorId, match).map((part) => PART_LABELS[part]);
        return <ListRow key={match.id} title={matchTitleOf(match)} subtitle={parts.join(" · ")} />;
      });
  }

  return editorIds
    .filter((editorId) => editorId !== userId)
    .map((editorId) => (
      <Menu key={editorId} label={`Adesso a ${nameOf(editorId)}`}>
        {rowsOf(editorId)}
      </Menu>
    ));
}
