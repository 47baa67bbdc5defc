import { useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  competitionSchema,
  MAX_PENALTIES,
  MAX_TIE_ORDERS,
  MAX_ZONES,
} from "../../../functions/domain/competitions/competition.js";
import { defaultMatchLength } from "../../../functions/domain/teams/categories.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { Row, Stack } from "../../components/Layout.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { EntrantField } from "../forms/EntrantField.js";
import { TeamOrderField } from "./TeamOrderField.js";
import { useCompetitionForm } from "./useCompetitionForm.js";

const TIE_BREAKS = optionsOf({
  goalDifference: "Differenza reti",
  headToHead: "Classifica avulsa",
});
const EXCLUSION_REASONS = optionsOf({ withdrawn: "Ritirata", outOfRanking: "Fuori classifica" });
const TIE_ORDER_REASONS = optionsOf({ lots: "Sorteggio", decider: "Spareggio" });
const ZONE_KINDS = optionsOf({
  promotion: "Promozione",
  playoff: "Play-off",
  playout: "Play-out",
  relegation: "Retrocessione",
});

/** A form's list of up to `maxCount` like rules, a card each. `children(path)` gives one rule's fields. */
function RuleList({ name, label, hint, noun, blank, maxCount, children }) {
  const { fields: rules, append, remove } = useFieldArray({ name });

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Text variant="meta">{hint}</Text>
      {rules.map((rule, index) => (
        <Card key={rule.id}>
          <Row>
            <Stack grow>
              <Text variant="cardTitle">{`${noun} ${index + 1}`}</Text>
            </Stack>
            <IconButton
              icon="trash-outline"
              color={colors.red}
              label={`Togli ${noun.toLowerCase()} ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </Row>
          {children(`${name}.${index}`)}
        </Card>
      ))}
      {rules.length < maxCount && (
        <Button
          variant="secondary"
          compact
          icon="add"
          label={`Aggiungi ${noun.toLowerCase()}`}
          onPress={() => append(blank, { shouldFocus: false })}
        />
      )}
    </>
  );
}

function Penalties({ competition }) {
  return (
    <RuleList
      name="penalties"
      label="Penalizzazioni"
      hint="Il motivo compare sotto la classifica."
      noun="Penalizzazione"
      blank={{ teamId: null, points: null, reason: "" }}
      maxCount={MAX_PENALTIES}
    >
      {(path) => (
        <>
          <EntrantField
            name={`${path}.teamId`}
            label="Squadra penalizzata"
            competition={competition}
          />
          <NumberField name={`${path}.points`} label="Punti tolti" maxLength={2} />
          <TextField name={`${path}.reason`} label="Motivo" />
        </>
      )}
    </RuleList>
  );
}

function Exclusions({ competition }) {
  return (
    <RuleList
      name="exclusions"
      label="Ritirate e fuori classifica"
      hint="Le partite contro queste squadre non contano per nessuno."
      noun="Esclusione"
      blank={{ teamId: null, reason: "withdrawn" }}
      maxCount={competition.teamIds.length}
    >
      {(path) => (
        <>
          <EntrantField name={`${path}.teamId`} label="Squadra esclusa" competition={competition} />
          <ChoiceField name={`${path}.reason`} label="Perché" options={EXCLUSION_REASONS} />
        </>
      )}
    </RuleList>
  );
}

function TieOrders({ competition }) {
  return (
    <RuleList
      name="tieOrders"
      label="Sorteggi e spareggi"
      hint="Lo spareggio ordina squadre a pari punti, il sorteggio squadre pari in tutto."
      noun="Verdetto"
      blank={{ reason: "lots", teamIds: [] }}
      maxCount={MAX_TIE_ORDERS}
    >
      {(path) => (
        <>
          <ChoiceField name={`${path}.reason`} label="Deciso da" options={TIE_ORDER_REASONS} />
          <TeamOrderField name={`${path}.teamIds`} competition={competition} />
        </>
      )}
    </RuleList>
  );
}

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

export function TableRulesForm({ title, competition }) {
  const { form, save } = useCompetitionForm(competitionSchema, competition);
  const usualLength = defaultMatchLength(competition.category);

  return (
    <FormPage title={title} subtitle={competition.name} form={form} onSave={save}>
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
      <Penalties competition={competition} />
      <Exclusions competition={competition} />
      <TieOrders competition={competition} />
      <Zones />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: "flex-start" },
  end: { flex: 1 },
  remove: { margin: -space.medium },
});
