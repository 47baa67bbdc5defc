import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { goalsOf, timelineOf } from "../../../functions/domain/match/events.js";
import { EMPTY_RECORD } from "../../../functions/domain/match/matchRecord.js";
import { otherSide, SIDES, teamIdOn, teamOn } from "../../../functions/domain/match/sides.js";
import { isDescribedGoal } from "../../../functions/domain/match/statedResult.js";
import { fullNameOf } from "../../../functions/domain/players/player.js";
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
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { newId } from "../../lib/newId.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { listedPlayersOn } from "../coveredMatch/candidates.js";
import { describeScorer } from "../coveredMatch/describe.js";
import { useMatchRecord } from "../coveredMatch/useMatchRecord.js";
import { PlayerSearch } from "../lineups/PlayerFinder.js";
import { scorelineOfRow } from "./entries.js";

const GOAL_KINDS = optionsOf({ goal: "Gol", penaltyGoal: "Rigore", ownGoal: "Autogol" });

const NO_ROSTER = {
  icon: "people-outline",
  title: "La rosa è vuota",
  sentence: "Tocca «Altro giocatore» per cercarne uno o per aggiungerlo.",
};

// They stand under the roster, latest first: above it they would push its rows from under the thumb.
function NamedScorers({ scorers, onChange }) {
  function chipOf(scorer, index) {
    const label = describeScorer(scorer);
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
      .filter((goal) => goal.minute === null && isDescribedGoal(goal))
      .map(({ type, playerId, playerName }) => ({ type, playerId, playerName }));
  return { home: scorersOn("home"), away: scorersOn("away") };
}

/** How many of a side's goals can be given a scorer here. A goal with a minute is an event. */
function nameableCountOf(side, entry, state) {
  const timedGoals = goalsOn(side, state).filter((goal) => goal.minute !== null);
  return Math.max(0, Number(entry[side]) - timedGoals.length);
}

// Nobody joins a roster until the result is saved.
function playerToAdd(fields) {
  return { id: newId(), name: fullNameOf(fields), newPlayer: fields };
}

/** A side's roster, then whoever else it has fielded or named as a scorer. */
function playersOn(side, { record, roster = [], scorers }) {
  const isOwnGoal = ({ type }) => type === "ownGoal";
  const named = [
    ...scorers[side].filter((goal) => !isOwnGoal(goal)),
    ...scorers[otherSide(side)].filter(isOwnGoal),
  ]
    .filter(({ playerId }) => playerId)
    .map(({ playerId, playerName, newPlayer }) => ({ id: playerId, name: playerName, newPlayer }));
  return uniqueById([...roster, ...listedPlayersOn(record, side), ...named]);
}

function ScorersEditor({ state, entry, firstSide, onChange, onClose }) {
  const { match, record } = state;
  const scorers = entry.scorers ?? storedScorersOf(state);
  const roomOn = (side) => nameableCountOf(side, entry, state) - scorers[side].length;
  const [side, setSide] = useState(
    [firstSide, ...SIDES].find((other) => roomOn(other) > 0) ?? firstSide,
  );
  const [isSearching, setIsSearching] = useState(false);
  const [type, setType] = useState("goal");
  const playersSide = type === "ownGoal" ? otherSide(side) : side;
  const roster = useFirestoreQuery(rosterSource(teamIdOn(match, playersSide)));
  const players = playersOn(playersSide, { record, roster: roster.data, scorers });
  const setScorers = (named) => onChange({ ...entry, scorers: { ...scorers, [side]: named } });

  function add({ id, name, newPlayer }) {
    setScorers([...scorers[side], { type, playerId: id, playerName: name, newPlayer }]);
    setIsSearching(false);
    setType("goal");
    if (roomOn(side) === 1 && roomOn(otherSide(side)) > 0) setSide(otherSide(side));
  }

  function optionOf(value) {
    const progress = `${scorers[value].length}/${nameableCountOf(value, entry, state)}`;
    return { value, label: `${teamOn(match, value).shortName} ${progress}` };
  }

  if (isSearching) {
    return (
      <PlayerSearch
        teamId={teamIdOn(match, playersSide)}
        known={players}
        addPlayer={playerToAdd}
        onPick={add}
      />
    );
  }
  return (
    <>
      <Segments options={SIDES.map(optionOf)} value={side} onChange={setSide} />
      <Chips label="Tipo di gol" options={GOAL_KINDS} value={type} onChange={setType} />
      <SheetList
        key={side}
        query={roster}
        items={players}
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
      <Row>
        <Button
          compact
          variant="secondary"
          label="Altro giocatore"
          disabled={roomOn(side) <= 0}
          onPress={() => setIsSearching(true)}
          style={styles.half}
        />
        <Button compact label="Fatto" onPress={onClose} style={styles.half} />
      </Row>
    </>
  );
}

/** Names the scorers of a row. They are stored with its result, when the grid is saved. */
export function ScorersSheet({ match, firstSide = "home", ...editor }) {
  // A match with no score has no goals, so it needs no signal. A record is only for editors.
  const needsRecord = useAccount().isEditor && match.homeScore !== null;
  const stored = useMatchRecord(match.id, { enabled: needsRecord });
  const query = needsRecord ? stored : { data: { match, record: EMPTY_RECORD } };
  const { entry, onClose } = editor;

  return (
    <Sheet tall title="Marcatori" subtitle={scorelineOfRow({ match, entry })} onClose={onClose}>
      <QueryState query={query}>
        {(state) => <ScorersEditor state={state} firstSide={firstSide} {...editor} />}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: "stretch" },
  named: { flexGrow: 0, flexShrink: 0 },
});
