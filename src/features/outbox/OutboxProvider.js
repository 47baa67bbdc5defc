export function OutboxProvider({ children }) {
  return children;
}
