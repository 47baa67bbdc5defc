/** What a screen reader says of a trend's points, of which at least one has a value. */
export function spokenTrendOf(points, formatValue) {
  const known = points.filter(({ value }) => value !== null);
  const describe = ({ name, value }) => `${formatValue(value)} (${name})`;
  if (known.length === 1) return `Un solo dato: ${describe(known[0])}.`;

  const values = known.map(({ value }) => value);
  const lowest = formatValue(Math.min(...values));
  const highest = formatValue(Math.max(...values));
  if (lowest === highest) return `${known.length} dati, tutti uguali a ${lowest}.`;

  const ends = `Primo: ${describe(known[0])}. Ultimo: ${describe(known.at(-1))}.`;
  return `${known.length} dati, tra ${lowest} e ${highest}. ${ends}`;
}
