import { kicksOn, knownKicksOf, roundsOf } from "../../../functions/domain/match/shootOut.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, sizes } from "../../theme/tokens.js";
import { Crest } from "../teams/Crest.js";
import { kickOutcomeOf } from "./labels.js";

const KICK_SIZE = 22;

function glyphOf(kick) {
  if (!kick) return { name: "ellipse-outline", color: colors.hint };
  return kick.isScored
    ? { name: "checkmark-circle", color: colors.green }
    : { name: "close-circle", color: colors.red };
}

function SideKicks({ team, kicks, rounds, score }) {
  const spoken = kicks.map(kickOutcomeOf).join(", ") || "nessuno";
  return (
    <Row accessible aria-label={`Rigori di ${team.name}: ${spoken}`}>
      <Crest team={team} size={sizes.icon} />
      <Row grow wrap gap={2}>
        {Array.from({ length: rounds }, (_, index) => (
          <Icon key={index} size={KICK_SIZE} {...glyphOf(kicks[index])} />
        ))}
      </Row>
      <Text variant="smallFigure">{score}</Text>
    </Row>
  );
}

/** A shoot-out kick by kick, a line a side. Nothing for a match whose kicks nobody entered. */
export function ShootOutKicks({ match }) {
  const kicks = knownKicksOf(match);
  if (!kicks) return null;
  return (
    <Stack gap={0}>
      {SIDES.map((side) => (
        <SideKicks
          key={side}
          team={teamOn(match, side)}
          kicks={kicksOn(side, kicks)}
          rounds={roundsOf(kicks)}
          score={match.shootOut[`${side}Score`]}
        />
      ))}
    </Stack>
  );
}
