import { Card } from "../../components/Card.js";
import { DataTable } from "../../components/DataTable.js";
import { Text } from "../../components/Text.js";
import { countOf, formatDecimal } from "../../utils/numbers.js";

const COLUMNS = [
  { record: "home", heading: "Casa", width: 44 },
  { record: "away", heading: "Fuori", width: 52 },
  { record: "overall", heading: "Totale", width: 60, isKey: true },
];

const FIGURES = [
  { name: "points", title: "Punti" },
  { name: "played", title: "Giocate" },
  { name: "won", title: "Vittorie" },
  { name: "drawn", title: "Pareggi" },
  { name: "lost", title: "Sconfitte" },
  { name: "gf", title: "Gol fatti" },
  { name: "ga", title: "Gol subiti" },
  { name: "scoredPerMatch", title: "Fatti a partita", decimals: 2 },
  { name: "concededPerMatch", title: "Subiti a partita", decimals: 2 },
  { name: "cleanSheets", title: "Senza subire gol" },
  { name: "scoreless", title: "Senza segnare" },
  { name: "yellows", title: "Ammonizioni" },
  { name: "reds", title: "Espulsioni" },
];

export function HomeAndAwayCard({ records, isPenalised }) {
  const rows = FIGURES.map(({ name, title, decimals = 0 }) => {
    const cells = COLUMNS.map(({ record }) => formatDecimal(records[record][name], decimals));
    return { title, cells };
  });
  const recorded = countOf(records.overall.matchesWithLineup, "partita", "partite");
  return (
    <Card title="In casa e in trasferta">
      <DataTable columns={COLUMNS} rows={rows} />
      <Text variant="meta">
        {`Cartellini su ${recorded} con formazione.`}
        {isPenalised && " Il totale dei punti sconta la penalizzazione."}
      </Text>
    </Card>
  );
}
