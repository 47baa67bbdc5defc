export function BillingProvider({ children }) {
  return children;
}
