import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { listenToServer, pageOf, readFromServer } from "../../lib/firestore.js";
import { today } from "../../utils/dates.js";
import { useCalendar } from "./useCalendar.js";

jest.mock("../../lib/firestore.js");
jest.mock("./useCompetitionFilter.js", () => ({
  useCompetitionFilter: () => ({ competitionId: null }),
}));

function MatchIds() {
  return <Text>{useCalendar().query.data?.map(({ id }) => id)}</Text>;
}

describe("the whole calendar, in a week with no matches", () => {
  beforeEach(async () => {
    const replies = { document: null, query: [], page: [{ id: "derby" }] };
    jest.clearAllMocks();
    pageOf.mockReturnValue({ type: "page" });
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

    onWeek({ matches: { derby: today() } });

    expect(await screen.findByText("derby")).toBeOnTheScreen();
  });
});
