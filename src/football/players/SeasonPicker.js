import { PickerChip } from "../../components/PickerChip.js";

/** `seasons` may come in any order, and more than once. */
export function SeasonPicker({ seasons, season, onChange }) {
  const newestFirst = [...new Set(seasons)].sort().reverse();
  const options = newestFirst.map((value) => ({ value, label: value }));
  return (
    <PickerChip
      title="Stagione"
      label={season}
      options={options}
      value={season}
      onChange={onChange}
    />
  );
}
