import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";

export function CategoryField({ hint }) {
  return (
    <ChoiceField
      name="category"
      label="Categoria"
      hint={hint}
      options={optionsOf(CATEGORY_LABELS)}
    />
  );
}
