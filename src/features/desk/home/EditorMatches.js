import { useState } from "react";
import { Chips } from "../../../components/Chips.js";
import { optionsOf } from "../../../components/forms/ChoiceField.js";
import { PickerButton } from "../../../components/forms/Field.js";
import { QueryList } from "../../../components/QueryList.js";
import { today } from "../../../utils/dates.js";
import { TeamPickerSheet } from "../../pickers/TeamPickerSheet.js";
import { teamTitleOf } from "../labels.js";
import { AgendaList } from "./AgendaList.js";
import { EditorMatchCard } from "./EditorMatchCard.js";
import { useEditorMatches } from "./useEditorMatches.js";

const LISTS = optionsOf({
  agenda: "Agenda",
  withoutResult: "Senza risultato",
  played: "Giocate",
  postponed: "Rinviate",
});

const EMPTY_STATES = {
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

function SingleList({ list, team, header }) {
  const matches = useEditorMatches(list, team);
  return (
    <QueryList
      query={matches}
      header={header}
      renderItem={({ item }) => <EditorMatchCard match={item} day={today()} />}
      empty={EMPTY_STATES[list]}
    />
  );
}

export function EditorMatches() {
  const [list, setList] = useState("agenda");
  const [team, setTeam] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked) {
    setIsPicking(false);
    setTeam(picked);
  }

  const header = (
    <>
      <PickerButton
        label="Cerca per squadra"
        placeholder="Cerca per squadra"
        text={team ? teamTitleOf(team) : null}
        onPress={() => setIsPicking(true)}
        onClear={() => setTeam(null)}
      />
      <Chips label="Quali partite" options={LISTS} value={list} onChange={setList} />
    </>
  );

  return (
    <>
      {list === "agenda" ? (
        <AgendaList team={team} header={header} />
      ) : (
        <SingleList key={list} list={list} team={team} header={header} />
      )}
      {isPicking && (
        <TeamPickerSheet title="Le partite di" onPick={pick} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
