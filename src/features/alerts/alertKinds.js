export const ALERT_KIND_LOOKS = {
  change: { label: "Cambi di orario o campo, e rinvii", icon: "swap-horizontal" },
  start: { label: "Inizio partita", icon: "time-outline" },
  goal: { label: "Gol", icon: "football-outline" },
  final: { label: "Risultato finale", icon: "flag-outline" },
  report: { label: "Nuova cronaca", icon: "newspaper-outline" },
  photos: { label: "Foto della partita", icon: "camera-outline" },
};
