export const ALERT_KIND_LOOKS = {
  start: { label: "Inizio partita", icon: "time-outline" },
  goal: { label: "Gol", icon: "football-outline" },
  final: { label: "Risultato finale", icon: "flag-outline" },
  report: { label: "Nuova cronaca", icon: "newspaper-outline" },
};
