import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { isGoal, PLAY_TYPES, scoringTeamId } from "../../../functions/domain/match/events.js";
import { Chips } from "../../components/Chips.js";
import { Field } from "../../components/forms/Field.js";
import { NumberField } from "../../components/forms/TextField.js";
import { Row } from "../../components/Layout.js";
import { EVENT_LABELS } from "../../football/matches/labels.js";
import { space } from "../../theme/tokens.js";
import { shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { PickerField } from "../forms/PickerField.js";
import { PlayerSheet } from "./PlayerSheet.js";
import { useTypedMinute } from "./useTypedMinute.js";

const TYPE_OPTIONS = PLAY_TYPES.map((value) => ({ value, label: EVENT_LABELS[value] }));

function PlayerField({ name, event, ...field }) {
  return (
    <PickerField
      name={name}
      placeholder={event.teamId ? "Da indicare" : "Scegli prima la squadra"}
      disabled={!event.teamId}
      Picker={PlayerSheet}
      pickerProps={{ event, field: name }}
      optional
      {...field}
    />
  );
}

export function EventFields({ eventId, nameOf, onPickPlayer }) {
  const { match, record } = useCoveredMatch();
  const { setValue } = useFormContext();
  const { field: type } = useController({ name: "type" });
  const { field: team, fieldState: teamState } = useController({ name: "teamId" });
  const { ref: teamRef } = team;
  const event = { ...useWatch(), id: eventId };
  const typedMinute = useTypedMinute(record.events.find(({ id }) => id === eventId));
  const minuteHint = typedMinute.hintFor({ ...event, addedTime: event.addedTime ?? 0 });
  const isSubstitution = event.type === "substitution";
  const teamOptions = match.teamIds.map((value) => ({ value, label: shortNameOf(match, value) }));
  const ownGoalHint =
    event.type === "ownGoal" &&
    event.teamId &&
    `Il gol conta per ${shortNameOf(match, scoringTeamId(event, match))}.`;
  const playerProps = { event, textOf: nameOf, onPicked: onPickPlayer };

  function changeTeam(teamId) {
    if (teamId === event.teamId) return;
    team.onChange(teamId);
    setValue("playerId", null);
    setValue("playerOutId", null);
  }

  // A goal that turns out to be an own goal, or not to be one, still counts for the same side.
  function changeType(newType) {
    type.onChange(newType);
    if (newType !== "substitution") setValue("playerOutId", null);
    if (eventId && isGoal(event) && isGoal({ type: newType })) {
      changeTeam(scoringTeamId({ type: newType, teamId: scoringTeamId(event, match) }, match));
    }
  }

  return (
    <>
      <Field label="Evento">
        <Chips
          wrap={!eventId}
          label="Evento"
          options={TYPE_OPTIONS}
          value={event.type}
          onChange={changeType}
        />
      </Field>
      <Field
        ref={teamRef}
        label="Squadra del giocatore"
        hint={ownGoalHint}
        error={teamState.error?.message}
      >
        <Chips
          wrap
          label="Squadra del giocatore"
          options={teamOptions}
          value={event.teamId}
          onChange={changeTeam}
        />
      </Field>
      <Row gap={space.medium} style={styles.minutes}>
        <NumberField
          name="minute"
          label="Minuto"
          hint={minuteHint ?? "Dal calcio d'inizio"}
          maxLength={3}
          style={styles.half}
        />
        <NumberField
          name="addedTime"
          label="Recupero"
          hint="Il 2 di 45+2'"
          maxLength={2}
          style={styles.half}
        />
      </Row>
      {isSubstitution && <PlayerField name="playerOutId" label="Esce" {...playerProps} />}
      <PlayerField
        name="playerId"
        label={isSubstitution ? "Entra" : "Giocatore"}
        {...playerProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  minutes: { alignItems: "flex-start" },
  half: { flex: 1 },
});
