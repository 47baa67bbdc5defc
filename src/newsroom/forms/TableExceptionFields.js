import {
  MAX_PENALTIES,
  MAX_TIE_ORDERS,
} from "../../../functions/domain/competitions/competition.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { EntrantField } from "./EntrantField.js";
import { RuleList } from "./RuleList.js";
import { TeamOrderField } from "./TeamOrderField.js";

const EXCLUSION_REASONS = optionsOf({ withdrawn: "Ritirata", outOfRanking: "Fuori classifica" });
const TIE_ORDER_REASONS = optionsOf({ lots: "Sorteggio", decider: "Spareggio" });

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

/** A form's `penalties`, `exclusions` and `tieOrders`. */
export function TableExceptionFields({ competition }) {
  return (
    <>
      <Penalties competition={competition} />
      <Exclusions competition={competition} />
      <TieOrders competition={competition} />
    </>
  );
}
