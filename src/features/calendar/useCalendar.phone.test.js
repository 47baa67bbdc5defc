import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { weekListingOf } from "../../../functions/domain/competitions/week.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { listenToServer, readFromServer } from "../../lib/firestore.js";
import { today } from "../../utils/dates.js";
import { useCalendar } from "./useCalendar.js";

jest.mock("../../lib/firestore.js");
jest.mock("./useCompetitionFilter.js", () => ({
  useCompetitionFilter: () => ({ competitionId: null }),
}));

function MatchIds() {
  const [section] = useCalendar().list.sections;
  return <Text>{section?.query.data?.map(({ id }) => id)}</Text>;
}

describe("the whole calendar, in a week with no matches", () => {
  beforeEach(async () => {
    const replies = { document: null, query: [] };
    jest.clearAllMocks();
    readFromServer.mockImplementation(async ({ type }) => replies[type]);
    listenToServer.mockReturnValue(() => {});
    await showLoneScreen(MatchIds);
    await letTimePass(1);
  });

  test("reads only the week, and one match on each side of it", () => {
    const read = readFromServer.mock.calls.map(([{ type }]) => type);

    expect(read).toEqual(["document", "query", "query"]);
  });

  test("shows a match that is added to today", async () => {
    const [[, onWeek]] = listenToServer.mock.calls;
    readFromServer.mockResolvedValue([{ id: "derby" }]);

    onWeek({
      competitions: { eccellenza: weekListingOf({ matches: { derby: { day: today() } } }) },
    });

    expect(await screen.findByText("derby")).toBeOnTheScreen();
  });
});
