/** "28 min · subentrato · 2 gol · ammonito". Minutes are unknown in a match with no line-ups. */
export function performanceSummaryOf({ minutesPlayed, starter = true, goals, booked, sentOff }) {
  return [
    minutesPlayed !== null && `${minutesPlayed} min`,
    !starter && "subentrato",
    goals > 0 && `${goals} gol`,
    booked && !sentOff && "ammonito",
    sentOff && "espulso",
  ]
    .filter(Boolean)
    .join(" · ");
}
