export function BillingPanel() {
  return null;
}
