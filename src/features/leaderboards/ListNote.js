import { Text } from "../../components/Text.js";

/** Under a regional list: how much of it is shown, and the `rule` that it follows. */
export function ListNote({ list, rule }) {
  if (!list?.rows.length) return null;
  const { rows, qualifiedCount } = list;
  const sentences = [
    qualifiedCount > rows.length && `I primi ${rows.length} su ${qualifiedCount}.`,
    rule,
    "Una partita conta pochi minuti dopo la fine.",
  ];
  return <Text variant="meta">{sentences.filter(Boolean).join(" ")}</Text>;
}
