import { useState } from "react";
import { assigneesSchema, PART_LABELS, PARTS } from "../../../functions/domain/match/coverage.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { useAccount } from "../../hooks/useAccount.js";
import { capitalize } from "../../utils/dates.js";
import { ColleaguePickerSheet } from "../desk/ColleaguePickerSheet.js";
import { useStaffNames } from "../desk/useStaff.js";
import { PickerField } from "../forms/PickerField.js";

// The value of a part that differs from match to match. It is never sent.
const VARIOUS = "various";

function assigneesOf(matches, deskId) {
  function assigneeOf(part) {
    const [ownerId, otherId] = new Set(matches.map((match) => match[part]));
    if (otherId) return VARIOUS;
    return ownerId === deskId ? null : ownerId;
  }
  return Object.fromEntries(PARTS.map((part) => [part, assigneeOf(part)]));
}

/** "Affida", for one match, many or a season. `onAssign` gets only the parts that were changed. */
export function CoverageForm({ matches, onAssign, children, ...page }) {
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const [assigned] = useState(() => assigneesOf(matches, userId));
  const form = useSchemaForm(assigneesSchema, assigned);

  function save(assignees) {
    const changes = Object.entries(assignees).filter(([part, id]) => id !== assigned[part]);
    return onAssign(Object.fromEntries(changes));
  }

  return (
    <FormPage form={form} onSave={save} {...page}>
      <Notice>Ognuno può modificare solo la sua parte. Svuota un campo per riprenderla.</Notice>
      {PARTS.map((part) => (
        <PickerField
          key={part}
          name={part}
          label={PART_LABELS[part]}
          placeholder="Resta a te"
          Picker={ColleaguePickerSheet}
          textOf={(editorId) =>
            editorId === VARIOUS ? "Cambia da partita a partita" : capitalize(nameOf(editorId))
          }
          optional
        />
      ))}
      {children}
    </FormPage>
  );
}
