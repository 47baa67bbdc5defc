import { useNavigation } from "@react-navigation/native";
import { awardSchema } from "../../../functions/domain/match/commandSchema.js";
import { SwitchField } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField } from "../../components/forms/TextField.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { colors } from "../../theme/tokens.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { lastEntryIfOfType } from "../outbox/entries.js";
import { useUnsentEntries } from "../outbox/useOutbox.js";
import { useSendCommand } from "./useSendCommand.js";

const UNDECIDED = { homeScore: null, awayScore: null, bothLose: false };

const OVERTURN_QUESTION = {
  title: "Togliere il risultato a tavolino?",
  message: "La partita torna com'era prima della decisione.",
  confirmLabel: "Togli",
  destructive: true,
};

export function AwardForm({ title, match }) {
  const navigation = useNavigation();
  const unsent = lastEntryIfOfType(useUnsentEntries(match.id), "award");
  const form = useSchemaForm(awardSchema, unsent?.command.awarded ?? match.awarded ?? UNDECIDED);
  const send = useSendCommand(match);
  const award = (awarded) => send({ type: "award", awarded });

  return (
    <FormPage title={title} subtitle={matchTitleOf(match)} form={form} onSave={award}>
      <Notice>
        In classifica conta questo risultato. Ai giocatori resta ciò che hanno fatto in campo.
      </Notice>
      <NumberField name="homeScore" label={`Gol ${match.homeTeam.name}`} maxLength={2} />
      <NumberField name="awayScore" label={`Gol ${match.awayTeam.name}`} maxLength={2} />
      <SwitchField
        name="bothLose"
        label="Perdono entrambe"
        hint="Con 0–3, ognuna ha una sconfitta e tre gol subiti."
      />
      {match.awarded && (
        <Menu>
          <TaskRow
            icon="arrow-undo-outline"
            color={colors.red}
            title="Togli la decisione"
            question={OVERTURN_QUESTION}
            run={() => award(null)}
            onDone={() => navigation.goBack()}
          />
        </Menu>
      )}
    </FormPage>
  );
}
