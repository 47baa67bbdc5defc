import { useState } from "react";
import { newNameSchema, renamedFrom } from "../../../functions/domain/teams/club.js";
import { inItaly, seasonStartingIn } from "../../../functions/domain/time.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Notice } from "../../components/Notice.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { SeasonField } from "../forms/SeasonField.js";
import { NameFields } from "./NameFields.js";

// Clubs change their names for the summer's entries.
function blankName() {
  return { name: "", shortName: null, season: seasonStartingIn(inItaly(Date.now()).year) };
}

export function NewNameForm({ club: latest, ...page }) {
  const call = useCall();
  // Saving again after a lost reply must start from the same club, or it would rename it twice.
  const [{ club, formId }] = useState(() => ({ club: latest, formId: newId() }));
  const form = useSchemaForm(newNameSchema, blankName());

  function save(newName) {
    const fields = renamedFrom(club, newName);
    return call("newsroom.saveClub", { id: club.id, version: club.version, formId, fields });
  }

  return (
    <FormPage subtitle={club.name} form={form} onSave={save} {...page}>
      <NameFields label="Nuovo nome" />
      <SeasonField name="season" label="Dalla stagione" />
      <Notice>
        Le stagioni precedenti restano a nome «{club.name}». Chi segue le squadre continua a
        seguirle, e la ricerca trova entrambi i nomi.
      </Notice>
    </FormPage>
  );
}
