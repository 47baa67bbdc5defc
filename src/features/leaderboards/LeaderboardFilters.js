import { POSITION_LABELS } from "../../../functions/domain/players/player.js";
import { LEADERBOARD_METRICS } from "../../../functions/domain/stats/leaderboard.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Row } from "../../components/Layout.js";
import { PickerChip } from "../../components/PickerChip.js";
import { Segments } from "../../components/Segments.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { METRICS } from "../../football/players/metrics.js";

const METRIC_OPTIONS = LEADERBOARD_METRICS.map((value) => ({ value, label: METRICS[value].label }));
const POSITION_OPTIONS = [{ value: null, label: "Tutti i ruoli" }, ...optionsOf(POSITION_LABELS)];
const MINUTES_OPTIONS = [
  { value: 0, label: "Nessun minimo" },
  ...[90, 270, 450, 900, 1350].map((value) => ({ value, label: `Almeno ${value} minuti` })),
];

function yearLabelOf({ birthYear, includesYounger }) {
  if (birthYear === null) return "Anno";
  return includesYounger ? `Dal ${birthYear}` : String(birthYear);
}

export function LeaderboardFilters({ filters, birthYears = [], onChange }) {
  const { metric, position, birthYear, includesYounger, minimumMinutes } = filters;
  const setterOf = (name) => (value) => onChange({ [name]: value });
  const yearOptions = birthYears.map((year) => ({ value: year, label: String(year) }));

  return (
    <>
      <Segments options={METRIC_OPTIONS} value={metric} onChange={setterOf("metric")} />
      <Row wrap>
        <PickerChip
          title="Ruolo"
          label={POSITION_LABELS[position] ?? "Ruolo"}
          selected={position !== null}
          options={POSITION_OPTIONS}
          value={position}
          onChange={setterOf("position")}
        />
        <PickerChip
          title="Anno di nascita"
          label={yearLabelOf(filters)}
          selected={birthYear !== null}
          options={[{ value: null, label: "Tutti gli anni" }, ...yearOptions]}
          value={birthYear}
          onChange={setterOf("birthYear")}
        >
          <SwitchRow
            label="Anche i più giovani"
            hint="Include chi è nato dopo l'anno scelto."
            value={includesYounger}
            onChange={setterOf("includesYounger")}
          />
        </PickerChip>
        <PickerChip
          title="Minuti giocati"
          label={minimumMinutes > 0 ? `Da ${minimumMinutes}'` : "Minuti"}
          selected={minimumMinutes > 0}
          options={MINUTES_OPTIONS}
          value={minimumMinutes}
          onChange={setterOf("minimumMinutes")}
        />
      </Row>
    </>
  );
}
