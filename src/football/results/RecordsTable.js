import { DataTable } from "../../components/DataTable.js";

const COLUMNS = [
  { heading: "G", spoken: "giocate", width: 26, isKey: true },
  { heading: "V", spoken: "vinte", width: 26 },
  { heading: "N", spoken: "pareggiate", width: 26 },
  { heading: "P", spoken: "perse", width: 26 },
  { heading: "Reti", width: 48 },
];

/** Each of `records` has a `name` and what `totalsOf` gives. */
export function RecordsTable({ heading, records }) {
  const rows = records.map(({ id, name, played, won, drawn, lost, gf, ga }) => {
    return { key: id, title: name, cells: [played, won, drawn, lost, `${gf}:${ga}`] };
  });
  return <DataTable heading={heading} columns={COLUMNS} rows={rows} />;
}
