import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openTab, tap, type } from "./phone.js";

/** From the tabs. `list` is "Agenda", "Senza risultato", "Giocate" or "Rinviate". */
export async function openMatchDesk(homeTeamName, list = "Agenda") {
  await openTab("Redazione");
  await tap("Partite", "tab");
  await tap(list, "radio");
  await tap(new RegExp(`^${homeTeamName} .*–`));
}

/** From the tabs. `section` is "Competizioni", "Squadre" or "Giocatori". */
export async function openDesk(section, name) {
  await openTab("Redazione");
  await tap(section, "tab");
  await tap(name);
}

/** From the tabs, to the grid of a competition's current matchday. */
export async function openResultsGrid(competitionName) {
  await openDesk("Competizioni", competitionName);
  await tap("Risultati");
}

export async function typeResult(homeTeamName, homeScore, awayTeamName, awayScore) {
  await type(`Gol ${homeTeamName}`, String(homeScore));
  await type(`Gol ${awayTeamName}`, String(awayScore));
}

/** Picks a day or a time in the field with this label. */
export async function pickInstant(label, instant) {
  await tap(label);
  fireEvent(screen.getByTestId("phonePicker"), "valueChange", {}, new Date(instant));
  if (Platform.OS === "ios") await tap("Conferma");
}
