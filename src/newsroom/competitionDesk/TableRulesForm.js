import { StyleSheet } from "react-native";
import { USUAL_BAN_YELLOWS } from "../../../functions/domain/competitions/banYellows.js";
import {
  competitionSchema,
  hasLeague,
  MAX_ZONES,
} from "../../../functions/domain/competitions/competition.js";
import { defaultMatchLength } from "../../../functions/domain/teams/categories.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { Row } from "../../components/Layout.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { space } from "../../theme/tokens.js";
import { RuleList } from "../forms/RuleList.js";
import { TableExceptionFields } from "../forms/TableExceptionFields.js";
import { useCompetitionForm } from "./useCompetitionForm.js";

const TIE_BREAKS = optionsOf({
  goalDifference: "Differenza reti",
  headToHead: "Classifica avulsa",
});
const ZONE_KINDS = optionsOf({
  promotion: "Promozione",
  playoff: "Play-off",
  playout: "Play-out",
  relegation: "Retrocessione",
});

function Zones() {
  return (
    <RuleList
      name="zones"
      label="Zone"
      hint="Colorano le posizioni della classifica."
      noun="Zona"
      blank={{ kind: null, from: null, to: null }}
      maxCount={MAX_ZONES}
    >
      {(path) => (
        <>
          <ChoiceField name={`${path}.kind`} label="Tipo" options={ZONE_KINDS} />
          <Row gap={space.medium} style={styles.range}>
            <NumberField name={`${path}.from`} label="Dal posto" maxLength={2} style={styles.end} />
            <NumberField name={`${path}.to`} label="Al posto" maxLength={2} style={styles.end} />
          </Row>
        </>
      )}
    </RuleList>
  );
}

function BanYellowsField({ name, label }) {
  return (
    <TextField
      name={name}
      label={label}
      placeholder={USUAL_BAN_YELLOWS[name]}
      hint="Le ammonizioni che squalificano. Dopo l'ultima si ripete l'ultimo intervallo."
      keyboardType="numbers-and-punctuation"
    />
  );
}

export function TableRulesForm({ title, competition }) {
  const { form, save } = useCompetitionForm(competitionSchema, competition);
  const usualLength = defaultMatchLength(competition.category);

  return (
    <FormPage title={title} subtitle={competition.name} form={form} onSave={save}>
      {hasLeague(competition) && (
        <>
          <TableExceptionFields competition={competition} />
          <SectionLabel>Regolamento</SectionLabel>
        </>
      )}
      <ChoiceField
        name="tieBreak"
        label="A pari punti"
        hint="La classifica avulsa guarda prima gli scontri diretti."
        options={TIE_BREAKS}
      />
      <NumberField
        name="matchLength"
        label="Durata in minuti"
        placeholder={`${usualLength}, come da categoria`}
        hint="La somma dei due tempi: per 2×35 scrivi 70."
        maxLength={3}
      />
      {hasLeague(competition) && (
        <BanYellowsField name="leagueBanYellows" label="Ammonizioni in campionato" />
      )}
      <BanYellowsField
        name="cupBanYellows"
        label={hasLeague(competition) ? "Ammonizioni nei play-off e play-out" : "Ammonizioni"}
      />
      {hasLeague(competition) && <Zones />}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: "flex-start" },
  end: { flex: 1 },
});
