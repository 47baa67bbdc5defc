/** The folder of the calendar feeds, which are for a phone's calendar and never open the app. */
export const FEEDS_FOLDER = "agenda";

export function feedPathOf(teamId) {
  return `${FEEDS_FOLDER}/${teamId}.ics`;
}
