import { groupStageSchema, withItem } from "../../../functions/domain/stages/plan.js";
import { SwitchField } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { TableExceptionFields } from "../forms/TableExceptionFields.js";

/** What a judge or a draw of lots has changed in the tables of one stage. */
export function GroupRulesForm({ title, stageId, competition, plan, saveStages }) {
  const stage = plan.stages.find(({ id }) => id === stageId);
  const form = useSchemaForm(groupStageSchema, stage);

  return (
    <FormPage
      title={title}
      subtitle={stage?.name}
      form={form}
      onSave={(changed) => saveStages(withItem(plan.stages, changed))}
    >
      <SwitchField
        name="isFinal"
        label="Le classifiche sono definitive"
        hint="Serve solo se qualche partita non sarà mai giocata."
      />
      <TableExceptionFields competition={competition} />
    </FormPage>
  );
}
