import { spellKeyOf } from "../../../functions/domain/stats/career.js";
import { Card } from "../../components/Card.js";
import { DataTable } from "../../components/DataTable.js";
import { Text } from "../../components/Text.js";
import { basisOf, METRICS } from "../../football/players/metrics.js";
import { SpellLinks } from "./SpellLinks.js";
import { seasonChartsOf } from "./trends.js";
import { TrendsCard } from "./TrendsCard.js";

const COLUMNS = [
  { metric: "appearances", heading: "Pr", width: 26 },
  { metric: "goals", heading: "Gol", width: 30, isKey: true },
  { metric: "penalties", heading: "Rig", width: 27 },
  { metric: "minutes", heading: "Min", width: 48 },
  { metric: "averageRating", heading: "MV", width: 37 },
].map((column) => ({ ...column, spoken: METRICS[column.metric].label }));

function cellsOf(figures) {
  return COLUMNS.map(({ metric }) => METRICS[metric].format(figures[metric]));
}

function rowsOfSeason({ season, spells, figures }) {
  const rows = [...spells].reverse().map((spell) => ({
    key: spellKeyOf(spell),
    title: season,
    spokenTitle: `${season}, ${spell.team.name}`,
    above: <SpellLinks team={spell.team} competition={spell.competition} stage={spell.stage} />,
    cells: cellsOf(spell.figures),
  }));
  const total = { title: `Totale ${season}`, cells: cellsOf(figures), isStrong: true };
  return spells.length > 1 ? [...rows, total] : rows;
}

export function CareerTab({ profile: { seasons, career } }) {
  const rows = [
    ...[...seasons].reverse().flatMap(rowsOfSeason),
    { title: "Carriera", cells: cellsOf(career), isStrong: true },
  ];
  return (
    <>
      <Card title="Stagioni e squadre">
        <DataTable columns={COLUMNS} rows={rows} />
        <Text variant="meta">{`PR presenze, RIG rigori segnati, MV media voto. ${basisOf(career)}`}</Text>
      </Card>
      <TrendsCard title="Stagione per stagione" charts={seasonChartsOf(seasons)} />
    </>
  );
}
