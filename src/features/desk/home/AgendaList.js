import { useNavigation } from "@react-navigation/native";
import { competitionOwnerIdOf } from "../../../../functions/domain/coverage.js";
import { Button } from "../../../components/Button.js";
import { QueryList } from "../../../components/QueryList.js";
import { SectionLabel } from "../../../components/SectionLabel.js";
import { useAccount } from "../../../hooks/useAccount.js";
import { useRefreshScreen } from "../../../hooks/useRefreshScreen.js";
import { today } from "../../../utils/dates.js";
import { KeepForPitch } from "../../console/KeepForPitch.js";
import { agendaRowsOf, isSettled } from "./agenda.js";
import { EditorMatchCard } from "./EditorMatchCard.js";
import { useEditorMatches } from "./useEditorMatches.js";

function isAssignedTo(editorId, match) {
  return (
    !isSettled(match) && match.ownerId === editorId && competitionOwnerIdOf(match) !== editorId
  );
}

/** Today's matches, then missing results, then what is to come. */
export function AgendaList({ team, header }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const refresh = useRefreshScreen();
  const lists = {
    today: useEditorMatches("today", team),
    overdue: useEditorMatches("overdue", team),
    upcoming: useEditorMatches("upcoming", team),
  };
  const day = today();
  const rows = agendaRowsOf(lists, day);
  const unreadList = Object.values(lists).find(({ data }) => data === undefined);
  const nextAssignment = rows.find(({ match }) => match?.day >= day && isAssignedTo(userId, match));

  function renderRow({ item: { title, match, moreOf } }) {
    if (title) return <SectionLabel>{title}</SectionLabel>;
    if (match) return <EditorMatchCard match={match} day={day} />;
    return (
      <Button
        variant="secondary"
        compact
        label="Mostra altre"
        busy={lists[moreOf].isFetchingNextPage}
        onPress={() => lists[moreOf].fetchNextPage()}
      />
    );
  }

  const empty = {
    icon: "calendar-clear-outline",
    title: "Nessuna partita in agenda",
    sentence: "Qui trovi le partite delle tue competizioni e quelle che ti vengono affidate.",
    action: !team && {
      label: "Crea una competizione",
      onPress: () => navigation.navigate("CompetitionForm", {}),
    },
  };

  return (
    <>
      {nextAssignment && <KeepForPitch match={nextAssignment.match} />}
      <QueryList
        query={unreadList ?? lists.upcoming}
        items={unreadList?.isFetching ? [] : rows}
        header={header}
        renderItem={renderRow}
        onRefresh={refresh}
        empty={empty}
      />
    </>
  );
}
