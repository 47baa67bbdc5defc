import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList, Text } from "react-native";
import { letTimePass, showLoneScreen } from "../../tests/support/loneScreen.js";
import { usePagedQuery } from "../hooks/useFirestore.js";
import { readFromServer } from "../lib/firestore.js";
import { QueryList } from "./QueryList.js";

jest.mock("../lib/firestore.js");

const SOURCE = { key: ["teams"], pageSize: 1, cursorOf: ({ id }) => [id] };

function Teams() {
  const query = usePagedQuery(SOURCE);
  return <QueryList query={query} renderItem={({ item }) => <Text>{item.id}</Text>} />;
}

test("a list whose next page did not come offers to read it", async () => {
  readFromServer
    .mockResolvedValueOnce([{ id: "Aurora" }])
    .mockRejectedValueOnce(new Error("lost"))
    .mockResolvedValueOnce([{ id: "Borgo" }]);
  await showLoneScreen(Teams);
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await letTimePass(1);

  fireEvent.press(screen.getByRole("button", { name: "Mostra altro" }));
  await letTimePass(1);

  expect(screen.getByText("Borgo")).toBeOnTheScreen();
});
