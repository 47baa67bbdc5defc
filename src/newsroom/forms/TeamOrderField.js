import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { formatPosition } from "../../football/results/labels.js";
import { colors, space } from "../../theme/tokens.js";

/** Its value is the ids of some of a competition's teams, in the order in which they were picked. */
export function TeamOrderField({ name, competition }) {
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  const [isPicking, setIsPicking] = useState(false);
  const teams = field.value.map((id) => ({ ...competition.teams[id], id }));
  const pickLabel = `Scegli la ${formatPosition(teams.length + 1)} squadra`;

  function pick(team) {
    setIsPicking(false);
    field.onChange([...field.value, team.id]);
  }

  return (
    <Field ref={ref} label="Ordine delle squadre" error={fieldState.error?.message}>
      {teams.map((team, index) => (
        <Row key={team.id}>
          <Text variant="keyCell" color={colors.secondary}>
            {formatPosition(index + 1)}
          </Text>
          <Stack grow>
            <Text variant="strong">{team.name}</Text>
          </Stack>
          <IconButton
            icon="close"
            label={`Togli ${team.name}`}
            onPress={() => field.onChange(field.value.filter((id) => id !== team.id))}
            style={styles.remove}
          />
        </Row>
      ))}
      <Button variant="secondary" compact label={pickLabel} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <EntrantPickerSheet
          title={pickLabel}
          competition={competition}
          omitted={teams}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -space.medium },
});
