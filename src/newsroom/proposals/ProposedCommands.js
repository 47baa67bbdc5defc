import { useState } from "react";
import { isGoal } from "../../../functions/domain/match/events.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { describeCommand } from "../coveredMatch/describe.js";

function labelOf(command, state) {
  const { people } = state.record;
  const label = describeCommand(command, state, people);
  const player = command.type === "addEvent" && people[command.event.playerId];
  return player ? `${label} · ${player.name}` : label;
}

/** A proposal's commands. Until it is unfolded: those that bear on the score, or are `leftOut`. */
export function ProposedCommands({ commands, state, leftOut }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const matters = ({ id, type, event }) =>
    id in leftOut ||
    ["recordResult", "removeEvent", "takeBack"].includes(type) ||
    (event && isGoal(event));
  const shown = isUnfolded ? commands : commands.filter(matters);

  return (
    <Stack gap={space.tiny}>
      {shown.map((command) => (
        <Stack key={command.id} gap={0}>
          <Text variant="strong">{labelOf(command, state)}</Text>
          {command.id in leftOut && (
            <Text variant="meta" color={colors.amber}>
              {leftOut[command.id]}
            </Text>
          )}
        </Stack>
      ))}
      {shown.length < commands.length && (
        <Button
          compact
          variant="plain"
          label={`Mostra tutto (${commands.length})`}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </Stack>
  );
}
