import { useState } from "react";
import { isGoal } from "../../../functions/domain/match/events.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { describeCommand, describeScorer } from "../coveredMatch/describe.js";

function labelOf(command, state) {
  const { people } = state.record;
  const label = describeCommand(command, state, people);
  const player = command.type === "addEvent" && people[command.event.playerId];
  return player ? `${label} · ${player.name}` : label;
}

function Scorers({ scorers, state: { match, record }, newPlayers }) {
  function nameOf({ type, playerId }) {
    const name = describeScorer({ type, playerName: record.people[playerId]?.name });
    return newPlayers.some(({ id }) => id === playerId) ? `${name} (nuovo in rosa)` : name;
  }

  return SIDES.filter((side) => scorers[side].length > 0).map((side) => (
    <Text
      key={side}
    >{`${teamOn(match, side).shortName}: ${scorers[side].map(nameOf).join(", ")}`}</Text>
  ));
}

/** A proposal's commands. Until it is unfolded: those that bear on the score, or are `leftOut`. */
export function ProposedCommands({ commands, state, newPlayers, leftOut }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const matters = ({ id, type, event }) =>
    id in leftOut ||
    ["recordResult", "removeEvent", "takeBack", "postpone", "move"].includes(type) ||
    (event && isGoal(event));
  const shown = isUnfolded ? commands : commands.filter(matters);

  return (
    <Stack gap={space.tiny}>
      {shown.map((command) => (
        <Stack key={command.id} gap={0}>
          <Text variant="strong">{labelOf(command, state)}</Text>
          {command.scorers && (
            <Scorers scorers={command.scorers} state={state} newPlayers={newPlayers} />
          )}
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
