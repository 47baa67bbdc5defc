import { POSITION_LABELS } from "../../../functions/domain/players/player.js";
import {
  hasMinimumMinutes,
  isInScope,
  LEADERBOARD_METRICS,
} from "../../../functions/domain/stats/leaderboard.js";
import { Chip } from "../../components/Chips.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Row } from "../../components/Layout.js";
import { PickerChip } from "../../components/PickerChip.js";
import { Segments } from "../../components/Segments.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { useDirectory } from "../../football/competitions/useDirectory.js";
import { METRICS } from "../../football/players/metrics.js";
import { categoryOptionsOf, provincesIn } from "./scope.js";

const METRIC_OPTIONS = LEADERBOARD_METRICS.map((value) => ({ value, label: METRICS[value].label }));
const MINUTES_OPTIONS = [90, 270, 450, 900, 1350].map((value) => {
  return { value, label: `Almeno ${value} minuti` };
});

export function MetricTabs(props) {
  return <Segments options={METRIC_OPTIONS} {...props} />;
}

/** Reads `name` while its value is null, which its sheet offers as `anyLabel`. */
function FilterChip({ name, title = name, anyLabel, options, value, ...picker }) {
  if (options.length === 0 && value === null) return null;
  return (
    <PickerChip
      title={title}
      label={options.find((option) => option.value === value)?.label ?? name}
      selected={value !== null}
      options={[{ value: null, label: anyLabel }, ...options]}
      value={value}
      {...picker}
    />
  );
}

function ScopeChips({ season, filters: { category, province, competitionId }, onChange }) {
  const { data: competitions = [] } = useDirectory(season);
  const gironi = competitions.filter((listing) => isInScope(listing, { category, province }));
  const offersGironi = competitionId !== null || (category !== null && gironi.length > 1);

  return (
    <>
      <FilterChip
        name="Categoria"
        anyLabel="Tutte le categorie"
        options={categoryOptionsOf(competitions)}
        value={category}
        onChange={(chosen) => onChange({ category: chosen, competitionId: null })}
      />
      <FilterChip
        name="Provincia"
        title="Provincia del campionato"
        anyLabel="Tutta la regione"
        options={provincesIn(competitions).map((value) => ({ value, label: value }))}
        value={province}
        onChange={(chosen) => onChange({ province: chosen, competitionId: null })}
      />
      {offersGironi && (
        <FilterChip
          name="Girone"
          title="Girone o coppa"
          anyLabel="Tutti i gironi"
          options={gironi.map(({ id, name, province: detail }) => ({
            value: id,
            label: name,
            detail,
          }))}
          value={competitionId}
          onChange={(chosen) => onChange({ competitionId: chosen })}
        />
      )}
    </>
  );
}

// The chosen year stays on offer in a category where nobody has it.
function yearOptionsOf(birthYears, { birthYear, includesYounger }) {
  const years = [...new Set([...birthYears, birthYear])].filter(Boolean);
  return years.map((year) => ({
    value: year,
    label: `Nati ${includesYounger ? "dal" : "nel"} ${year}`,
  }));
}

export function LeaderboardFilters({ season, filters, birthYears = [], onChange }) {
  const { metric, position, birthYear, includesYounger, onlyUnderage, minimumMinutes } = filters;
  const setterOf = (name) => (value) => onChange({ [name]: value });

  return (
    <>
      <Row wrap>
        <ScopeChips season={season} filters={filters} onChange={onChange} />
        <FilterChip
          name="Anno"
          title="Anno di nascita"
          anyLabel="Tutti gli anni"
          options={yearOptionsOf(birthYears, filters)}
          value={birthYear}
          onChange={setterOf("birthYear")}
        >
          <SwitchRow
            label="Anche i più giovani"
            hint="Include chi è nato dopo l'anno scelto."
            value={includesYounger}
            onChange={setterOf("includesYounger")}
          />
        </FilterChip>
        <FilterChip
          name="Ruolo"
          anyLabel="Tutti i ruoli"
          options={optionsOf(POSITION_LABELS)}
          value={position}
          onChange={setterOf("position")}
        />
        <Chip
          role="checkbox"
          label="Sotto età"
          aria-checked={onlyUnderage}
          selected={onlyUnderage}
          onPress={() => onChange({ onlyUnderage: !onlyUnderage })}
        />
        {hasMinimumMinutes(metric) && (
          <FilterChip
            name="Minuti giocati"
            anyLabel="Nessun minimo"
            options={MINUTES_OPTIONS}
            value={minimumMinutes || null}
            onChange={(chosen) => onChange({ minimumMinutes: chosen ?? 0 })}
          />
        )}
      </Row>
      {onlyUnderage && <Text variant="meta">Chi gioca in una categoria sopra la sua età.</Text>}
    </>
  );
}
