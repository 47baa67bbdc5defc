import { PART_LABELS, PARTS } from "../../../functions/domain/match/coverage.js";
import { ListRow } from "../../components/ListRow.js";
import { useCall } from "../../hooks/useServer.js";
import { capitalize } from "../../utils/dates.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";
import { useStaffNames } from "../desk/useStaff.js";

const NOBODY_ASSIGNED = { ownerId: null, reportOwnerId: null, mediaOwnerId: null };

export const RECLAIM_QUESTION = {
  title: "Riprendere la partita?",
  message: "Chi la segue non potrà più aggiornarla. Ciò che ha già inviato resta.",
  confirmLabel: "Riprendi",
};

/** Who else works on a match and, for the competition's owner, how to change that. */
export function CoverageMenu({ match, editorId }) {
  const nameOf = useStaffNames();
  const call = useCall();
  const isDesk = match.competitionOwnerId === editorId;
  const othersParts = PARTS.filter((part) => match[part] !== editorId);

  return (
    <Menu label="Chi la segue">
      {othersParts.map((part) => (
        <ListRow
          key={part}
          icon="person-outline"
          title={capitalize(nameOf(match[part]))}
          subtitle={PART_LABELS[part]}
        />
      ))}
      {isDesk && (
        <LinkRow
          icon="person-add-outline"
          title="Affida"
          subtitle="A un cronista o a un fotografo"
          to="MatchCoverage"
          params={{ matchId: match.id }}
        />
      )}
      {isDesk && othersParts.length > 0 && (
        <TaskRow
          icon="arrow-undo-outline"
          title="Riprendi la partita"
          question={RECLAIM_QUESTION}
          run={() =>
            call("newsroom.assignMatch", { matchId: match.id, assignees: NOBODY_ASSIGNED })
          }
          done="La partita è di nuovo tua."
        />
      )}
    </Menu>
  );
}
