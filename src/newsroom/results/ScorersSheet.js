import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { goalsOf, timelineOf } from "../../../functions/domain/match/events.js";
import { otherSide, SIDES, teamIdOn, teamOn } from "../../../functions/domain/match/sides.js";
import { Button } from "../../components/Button.js";
import { Chip, Chips } from "../../components/Chips.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { Segments } from "../../components/Segments.js";
import { Sheet } from "../../components/Sheet.js";
import { SheetList } from "../../football/pickers/SheetList.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useMatchRecord } from "../coveredMatch/useMatchRecord.js";
import { scorelineOfRow } from "./entries.js";

const GOAL_KINDS = optionsOf({ goal: "Gol", penaltyGoal: "Rigore", ownGoal: "Autogol" });
const SUFFIXES = { goal: "", penaltyGoal: " (rig.)", ownGoal: " (aut.)" };

const NO_ROSTER = {
  icon: "people-outline",
  title: "La rosa è vuota",
  sentence: "Salva pure il risultato: i marcatori si possono aggiungere dopo.",
};

// They stand under the roster, latest first: above it they would push its rows from under the thumb.
function NamedScorers({ scorers, onChange }) {
  function chipOf(scorer, index) {
    const label = `${scorer.playerName ?? "Senza nome"}${SUFFIXES[scorer.type]}`;
    const remove = () => onChange(scorers.filter((other) => other !== scorer));
    return (
      <Chip
        key={index}
        selected
        icon="close"
        label={label}
        aria-label={`Togli ${label}`}
        onPress={remove}
      />
    );
  }

  return (
    <ScrollView horizontal style={styles.named}>
      <Row>{scorers.map(chipOf).reverse()}</Row>
    </ScrollView>
  );
}

function goalsOn(side, { match, record }) {
  return goalsOf(teamIdOn(match, side), timelineOf(record), match);
}

/** The scorers that the grid may change: those of the stored goals that have no minute. */
function storedScorersOf(state) {
  const scorersOn = (side) =>
    goalsOn(side, state)
      .filter((goal) => goal.minute === null && (goal.playerId !== null || goal.type !== "goal"))
      .map(({ type, playerId, playerName }) => ({ type, playerId, playerName }));
  return { home: scorersOn("home"), away: scorersOn("away") };
}

/** How many of a side's goals can be given a scorer here. A goal with a minute is an event. */
function nameableCountOf(side, entry, state) {
  const timedGoals = goalsOn(side, state).filter((goal) => goal.minute !== null);
  return Math.max(0, Number(entry[side]) - timedGoals.length);
}

function ScorersEditor({ state, entry, onChange }) {
  const { match } = state;
  const scorers = entry.scorers ?? storedScorersOf(state);
  const roomOn = (side) => nameableCountOf(side, entry, state) - scorers[side].length;
  const [side, setSide] = useState(() => SIDES.find((other) => roomOn(other) > 0) ?? "home");
  const [type, setType] = useState("goal");
  const playersSide = type === "ownGoal" ? otherSide(side) : side;
  const roster = useFirestoreQuery(rosterSource(teamIdOn(match, playersSide)));
  const setScorers = (named) => onChange({ ...entry, scorers: { ...scorers, [side]: named } });

  function add(player) {
    setScorers([...scorers[side], { type, playerId: player.id, playerName: player.name }]);
    setType("goal");
    if (roomOn(side) === 1 && roomOn(otherSide(side)) > 0) setSide(otherSide(side));
  }

  function optionOf(value) {
    const progress = `${scorers[value].length}/${nameableCountOf(value, entry, state)}`;
    return { value, label: `${teamOn(match, value).shortName} ${progress}` };
  }

  return (
    <>
      <Segments options={SIDES.map(optionOf)} value={side} onChange={setSide} />
      <Chips label="Tipo di gol" options={GOAL_KINDS} value={type} onChange={setType} />
      <SheetList
        key={side}
        query={roster}
        empty={NO_ROSTER}
        renderItem={({ item }) => (
          <ListRow
            icon="add"
            title={item.name}
            trailing={null}
            disabled={roomOn(side) <= 0}
            repeats={roomOn(side) > 1}
            onPress={() => add(item)}
          />
        )}
      />
      <NamedScorers scorers={scorers[side]} onChange={setScorers} />
    </>
  );
}

/** Names the scorers of a row. They are stored with its result, when the grid is saved. */
export function ScorersSheet({ match, entry, onChange, onClose }) {
  const matchState = useMatchRecord(match.id);
  return (
    <Sheet tall title="Marcatori" subtitle={scorelineOfRow({ match, entry })} onClose={onClose}>
      <QueryState query={matchState}>
        {(state) => <ScorersEditor state={state} entry={entry} onChange={onChange} />}
      </QueryState>
      <Button label="Fatto" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  named: { flexGrow: 0, flexShrink: 0 },
});
