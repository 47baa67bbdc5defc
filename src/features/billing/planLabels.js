/** "al mese", "ogni 6 mesi", "all'anno" */
export function formatPeriod({ months }) {
  if (months === 1) return "al mese";
  return months === 12 ? "all'anno" : `ogni ${months} mesi`;
}

/** "4,99 € al mese" */
export function formatPlanPrice(plan) {
  return `${plan.price} ${formatPeriod(plan)}`;
}

/** The percentage that a plan saves on paying monthly. Rounded down, so never more than is true. */
export function savingOf(plan, plans) {
  const monthly = plans.find(({ months }) => months === 1);
  if (!monthly?.amount || !plan.amount) return 0;

  const fullCents = Math.round(monthly.amount * 100) * plan.months;
  const savedCents = fullCents - Math.round(plan.amount * 100);
  return Math.max(0, Math.floor((100 * savedCents) / fullCents));
}
