import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Chips } from "../../components/Chips.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { PickerButton } from "../../components/forms/Field.js";
import { Row, Stack } from "../../components/Layout.js";
import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useToday } from "../../hooks/useNow.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { KeepForPitch } from "../coveredMatch/KeepForPitch.js";
import { agendaRowsOf, nextAssignmentsOf, rowOf } from "./agenda.js";
import { EditorMatchCard } from "./EditorMatchCard.js";
import { useEditorMatches } from "./useEditorMatches.js";

const LISTS = optionsOf({
  agenda: "Agenda",
  withoutResult: "Senza risultato",
  played: "Giocate",
  postponed: "Rinviate",
});

const EMPTY_STATES = {
  agenda: {
    icon: "calendar-clear-outline",
    title: "Nessuna partita in agenda",
    sentence: "Qui trovi le partite delle tue competizioni e quelle che ti vengono affidate.",
  },
  withoutResult: {
    icon: "checkmark-done-outline",
    title: "Non manca nessun risultato",
    sentence: "Tutte le tue partite fino a oggi hanno il loro.",
  },
  played: {
    icon: "football-outline",
    title: "Nessuna partita giocata",
    sentence: "Una partita arriva qui quando ha il risultato finale.",
  },
  postponed: {
    icon: "rainy-outline",
    title: "Nessuna partita rinviata",
    sentence: "Qui trovi quelle che aspettano la data del recupero.",
  },
};

const TEAM_FILTER_LABEL = "Cerca per squadra";

function ListItem({ row: { title, match, moreOf }, day }) {
  if (title) return <SectionLabel>{title}</SectionLabel>;
  if (match) return <EditorMatchCard match={match} day={day} />;
  return (
    <Button
      variant="secondary"
      compact
      label="Mostra altre"
      busy={moreOf.isFetchingNextPage}
      onPress={() => moreOf.fetchNextPage()}
    />
  );
}

/** Today's matches, then missing results, then what is to come. `query` stands for all three. */
function useAgenda(scope) {
  const { userId } = useAccount();
  const lists = {
    today: useEditorMatches("today", scope),
    overdue: useEditorMatches("overdue", scope),
    upcoming: useEditorMatches("upcoming", scope),
  };
  const unreadList = Object.values(lists).find(({ data }) => data === undefined);
  // Rows wait for the first reading of all three lists, so that none moves under the thumb.
  const rows =
    unreadList?.isFetching && !unreadList.isFetched ? [] : agendaRowsOf(lists, scope.day);

  return {
    rows,
    query: unreadList ?? lists.upcoming,
    nextAssignments: nextAssignmentsOf(rows, userId, scope.day),
  };
}

function TeamFilter({ team, onChange }) {
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked) {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <Stack grow gap={0}>
      <PickerButton
        label={TEAM_FILTER_LABEL}
        placeholder="Squadra"
        text={team ? teamTitleOf(team) : null}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      {isPicking && (
        <TeamPickerSheet
          title={TEAM_FILTER_LABEL}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}

export function EditorMatches() {
  const navigation = useNavigation();
  const refresh = useRefreshScreen();
  const [list, setList] = useState("agenda");
  const [team, setTeam] = useState(null);
  const day = useToday();
  const isAgenda = list === "agenda";
  const agenda = useAgenda({ day, teamId: team?.id, enabled: isAgenda });
  const singleList = useEditorMatches(list, { day, teamId: team?.id, enabled: !isAgenda });

  const firstStep = {
    label: "Crea una competizione",
    onPress: () => navigation.navigate("CompetitionForm", {}),
  };
  const header = (
    <>
      <Row>
        {!team && (
          <Button
            compact
            variant="secondary"
            icon="grid-outline"
            label="Il weekend"
            onPress={() => navigation.navigate("Weekend")}
            style={styles.weekend}
          />
        )}
        <TeamFilter team={team} onChange={setTeam} />
      </Row>
      <Chips label="Quali partite" options={LISTS} value={list} onChange={setList} />
    </>
  );

  return (
    <>
      {agenda.nextAssignments.map((match) => (
        <KeepForPitch key={match.id} match={match} />
      ))}
      <QueryList
        query={isAgenda ? agenda.query : singleList}
        items={isAgenda ? agenda.rows : (singleList.data ?? []).map(rowOf)}
        header={header}
        renderItem={({ item }) => <ListItem row={item} day={day} />}
        onRefresh={refresh}
        empty={{ ...EMPTY_STATES[list], action: isAgenda && !team ? firstStep : null }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekend: { alignSelf: "stretch" },
});
