import { useState } from "react";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { Notice } from "../../components/Notice.js";
import { CoveredMatch } from "../../newsroom/coveredMatch/CoveredMatch.js";
import { useCoveredMatch } from "../../newsroom/coveredMatch/useCoveredMatch.js";
import { LineupFields } from "../../newsroom/lineups/LineupFields.js";
import { LineupToolbar } from "../../newsroom/lineups/LineupToolbar.js";
import { useLineupsForm } from "../../newsroom/lineups/useLineupsForm.js";

const TITLE = "Distinte";

function LineupsForm({ firstSide = "home", refusedId }) {
  const { match, entries } = useCoveredMatch();
  const refused = entries.find(({ id, refusal }) => id === refusedId && refusal);
  const { form, save } = useLineupsForm(refused);
  const kept = useKeptForm(form, "lineups", refusedId ?? match.id);
  const [side, setSide] = useState(refused?.command.side ?? firstSide);
  // The rows are ordered afresh when the server's line-up arrives after the form has opened.
  const rowsKey = `${side} ${form.formState.defaultValues[side].players.length}`;

  return (
    <FormPage
      title={TITLE}
      toolbar={<LineupToolbar side={side} onChangeSide={setSide} />}
      form={form}
      kept={kept}
      saveLabel="Salva le distinte"
      onSave={save}
    >
      {refused && <Notice tone="warning">{refused.refusal}</Notice>}
      <LineupFields key={rowsKey} side={side} />
      <TextField name="referee" label="Arbitro" autoCapitalize="words" autoCorrect={false} />
    </FormPage>
  );
}

export default function LineupScreen({ route }) {
  const { matchId, side, refusedId } = route.params;
  return (
    <CoveredMatch matchId={matchId} title={TITLE} closeLabel="Annulla">
      <LineupsForm firstSide={side} refusedId={refusedId} />
    </CoveredMatch>
  );
}
