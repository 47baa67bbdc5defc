import { useFormState, useWatch } from "react-hook-form";
import { MAX_STARTERS } from "../../../functions/domain/match/commandSchema.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { Notice } from "../../components/Notice.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { describeLineup } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useBanOf } from "./useBanOf.js";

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
      <Text variant="strong" align="center" color={isComplete ? colors.green : colors.secondary}>
        {describeLineup({ players })}
      </Text>
      {bannedNames.length > 0 && (
        <Notice tone="warning">
          {`${bannedNames.length === 1 ? "Risulta squalificato" : "Risultano squalificati"}: ${bannedNames.join(", ")}`}
        </Notice>
      )}
      {options
        .filter(({ value }) => errors[value]?.players)
        .map(({ value, label }) => (
          <Notice key={value} tone="error">
            {label}: {firstMessageOf(errors[value].players)}
          </Notice>
        ))}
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
