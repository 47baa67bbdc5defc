import { useFormState, useWatch } from "react-hook-form";
import { MAX_STARTERS } from "../../../functions/domain/match/commandSchema.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Stack } from "../../components/Layout.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { describeLineup } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useBanOf } from "./useBanOf.js";

// A Notice would leave no row in sight above the keyboard.
function Problem(props) {
  return <Text variant="pill" role="alert" aria-live="polite" align="center" {...props} />;
}

/** Stays in sight over the long list: the side, its count, and what is wrong with either side. */
export function LineupToolbar({ side, onChangeSide }) {
  const { match } = useCoveredMatch();
  const { errors } = useFormState();
  const { players } = useWatch()[side];
  const banOf = useBanOf(side);
  const bannedNames = players.filter(banOf).map(({ name }) => name);
  const isComplete = players.filter(({ starter }) => starter).length === MAX_STARTERS;
  const options = SIDES.map((value) => ({ value, label: teamOn(match, value).shortName }));

  return (
    <>
      <Segments options={options} value={side} onChange={onChangeSide} />
      <Stack gap={2}>
        <Text variant="strong" align="center" color={isComplete ? colors.green : colors.secondary}>
          {describeLineup({ players })}
        </Text>
        {bannedNames.length > 0 && (
          <Problem color={colors.amber}>
            {`${bannedNames.length === 1 ? "Risulta squalificato" : "Risultano squalificati"}: ${bannedNames.join(", ")}`}
          </Problem>
        )}
        {options
          .filter(({ value }) => errors[value]?.players)
          .map(({ value, label }) => (
            <Problem key={value} color={colors.red}>
              {label}: {firstMessageOf(errors[value].players)}
            </Problem>
          ))}
      </Stack>
    </>
  );
}

function firstMessageOf(playersError) {
  return (
    playersError.message ??
    playersError.root?.message ??
    playersError.find(Boolean).shirtNumber.message
  );
}
