import { useNavigation } from "@react-navigation/native";
import { useFormState, useWatch } from "react-hook-form";
import {
  isBan,
  sanctionSchema,
  takesMatches,
} from "../../../functions/domain/discipline/sanction.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { DayField } from "../../components/forms/DateTimeField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField } from "../../components/forms/TextField.js";
import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { today } from "../../utils/dates.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { PersonFields } from "./PersonFields.js";

const KINDS = optionsOf({
  matches: "Squalifica",
  yellows: "Per ammonizioni",
  until: "A tempo",
  warning: "Diffida",
  lifted: "Revoca",
});

const KIND_HINTS = {
  yellows: "Una squalifica che chiude anche la diffida.",
  warning: "La prossima ammonizione porta una squalifica.",
  lifted: "Può giocare: i suoi cartellini di quella partita non contano per le squalifiche.",
};

/** `fromCards` is a ban or a warning that our cards gave, and that the sanction will replace. */
function blankSanction(competition, fromCards = {}) {
  const {
    teamId = null,
    playerId = null,
    name = "",
    day = today(),
    kind = "matches",
    matches = 1,
  } = fromCards;
  const person = { competitionId: competition.id, teamId, role: "player", playerId, name };
  return { ...person, day, kind, matches, until: null, startsOn: null, yellowCount: null };
}

function TermsFields() {
  const kind = useWatch({ name: "kind" });
  return (
    <>
      <ChoiceField name="kind" label="Provvedimento" hint={KIND_HINTS[kind]} options={KINDS} />
      {takesMatches({ kind }) && (
        <NumberField
          name="matches"
          label="Giornate"
          hint="In tutto, con quelle già scontate."
          maxLength={2}
        />
      )}
      {kind === "until" && <DayField name="until" label="Fino al" />}
      <DayField name="day" label="Per la partita di" />
      {isBan({ kind }) && (
        <DayField
          optional
          name="startsOn"
          label="Vale dal"
          placeholder="Dalla partita successiva"
        />
      )}
    </>
  );
}

function DeleteMenu({ id }) {
  const navigation = useNavigation();
  const call = useCall();
  const { isDirty } = useFormState();
  if (isDirty) return null;

  const question = {
    title: "Eliminare il provvedimento?",
    message: "Torna a valere ciò che segue dai cartellini.",
    confirmLabel: "Elimina",
    destructive: true,
  };
  return (
    <Menu>
      <TaskRow
        icon="trash-outline"
        color={colors.red}
        title="Elimina"
        subtitle="Se è stato inserito per errore"
        question={question}
        run={() => call("newsroom.deleteSanction", { id })}
        onDone={() => navigation.goBack()}
      />
    </Menu>
  );
}

/** `stored` is null for a new sanction. */
export function SanctionForm({ title, competition, stored, fromCards, lastDays }) {
  const blank = blankSanction(competition, fromCards);
  const { id, form, save } = useEntityForm("newsroom.saveSanction", sanctionSchema, blank, stored);
  const person = stored ?? fromCards;

  return (
    <FormPage
      title={person?.name ?? title}
      subtitle={competition.teams[person?.teamId]?.name ?? competition.name}
      form={form}
      onSave={save}
    >
      {!person && <PersonFields competition={competition} lastDays={lastDays} />}
      <TermsFields />
      {stored && <DeleteMenu id={id} />}
    </FormPage>
  );
}
