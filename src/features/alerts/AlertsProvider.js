export function AlertsProvider({ children }) {
  return children;
}
