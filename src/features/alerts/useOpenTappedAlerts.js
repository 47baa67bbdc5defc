export function useOpenTappedAlerts() {}
