import { groundSchema } from "../../../functions/domain/teams/ground.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { BLANK_GROUND, GroundFields } from "../forms/GroundFields.js";
import { useEntityForm } from "../forms/useEntityForm.js";

export function GroundForm({ ground, ...page }) {
  const { form, save } = useEntityForm("newsroom.saveGround", groundSchema, BLANK_GROUND, ground);
  return (
    <FormPage form={form} onSave={save} {...page}>
      <GroundFields />
    </FormPage>
  );
}
