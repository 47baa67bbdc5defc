import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { FormProvider } from "react-hook-form";
import { scoreSchema } from "../../../functions/domain/match/commandSchema.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { z } from "../../../functions/domain/schema.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { NumberField } from "../../components/forms/TextField.js";
import { submitForm, useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

const resultSchema = z.object({ homeScore: scoreSchema, awayScore: scoreSchema });

function ScoreForm() {
  const { match, enqueue } = useCoveredMatch();
  const form = useSchemaForm(resultSchema, { homeScore: null, awayScore: null });
  const save = (result) => enqueue([{ type: "recordResult", ...result }, { type: "reopen" }]);
  const saving = useMutation({ mutationFn: () => submitForm(form, save) });

  return (
    <FormProvider {...form}>
      {SIDES.map((side) => (
        <NumberField
          key={side}
          name={`${side}Score`}
          label={`Gol ${teamOn(match, side).shortName}`}
          maxLength={2}
        />
      ))}
      <ErrorNotice error={saving.error} />
      <Button label="Salva il risultato" onPress={() => saving.mutate()} />
    </FormProvider>
  );
}

/** The first step of a tabellino after the fact: the result, whose goals are then filled in. */
export function ResultCard() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  // The result's own form also asks for extra time and a shoot-out.
  const openResultForm = () => navigation.navigate("ResultForm", { matchId: match.id });

  return (
    <Card title="Com'è finita?">
      <Text color={colors.secondary}>
        Comincia dal risultato finale. Poi indichi marcatori, cartellini e cambi.
      </Text>
      {match.tie ? (
        <Button label="Inserisci il risultato" onPress={openResultForm} />
      ) : (
        <ScoreForm />
      )}
    </Card>
  );
}
