import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { letTimePass, showLoneScreen } from "../../tests/support/loneScreen.js";
import { listenToServer, pageOf, readFromServer } from "../lib/firestore.js";
import { useLivePagedQuery } from "./useFirestore.js";

jest.mock("../lib/firestore.js");

const SOURCE = { key: ["scores"], pageSize: 2, cursorOf: ({ id }) => [id] };
let goalsById;

function pageAfter(lastId) {
  const ids = Object.keys(goalsById)
    .sort()
    .filter((id) => id > lastId);
  return ids.slice(0, SOURCE.pageSize).map((id) => ({ id, goals: goalsById[id] }));
}

function Scores() {
  const { data = [], fetchNextPage } = useLivePagedQuery(SOURCE);
  return (
    <Text role="button" onPress={() => fetchNextPage()}>
      {data.map(({ id, goals }) => id + goals).join(" ")}
    </Text>
  );
}

async function notifyListenerAfter(lastId) {
  const [, onData] = listenToServer.mock.calls.findLast(([target]) => target === lastId);
  onData(pageAfter(lastId));
  await letTimePass(1);
}

describe("a live list with two pages read", () => {
  beforeEach(async () => {
    goalsById = { b: 0, c: 0, d: 0, e: 0 };
    jest.clearAllMocks();
    pageOf.mockImplementation((db, source, cursor) => cursor?.[0] ?? "");
    readFromServer.mockImplementation(async (lastId) => pageAfter(lastId));
    listenToServer.mockReturnValue(() => {});
    await showLoneScreen(Scores);
    fireEvent.press(screen.getByRole("button"));
    await letTimePass(1);
  });

  test("has started each page's listener once", () => {
    expect(listenToServer.mock.calls.map(([lastId]) => lastId)).toEqual(["", "c"]);
  });

  test("shows a change on its second page", async () => {
    goalsById.e = 1;

    await notifyListenerAfter("c");

    expect(screen.getByRole("button")).toHaveTextContent("b0 c0 d0 e1");
  });

  test("loses no item when a new one pushes it off the first page", async () => {
    goalsById.a = 0;

    await notifyListenerAfter("");

    expect(screen.getByRole("button")).toHaveTextContent("a0 b0 c0 d0");
  });

  test("repeats no item when a removal pulls it onto the first page", async () => {
    delete goalsById.b;

    await notifyListenerAfter("");

    expect(screen.getByRole("button")).toHaveTextContent("c0 d0 e0");
  });
});
