import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";

// Under the label "Categoria" these need not repeat it, and the youth categories stay in sight.
const OPTIONS = optionsOf({
  ...CATEGORY_LABELS,
  prima: "Prima",
  seconda: "Seconda",
  terza: "Terza",
});

export function CategoryField() {
  return <ChoiceField name="category" label="Categoria" options={OPTIONS} />;
}
