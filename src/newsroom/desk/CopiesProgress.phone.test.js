import { screen } from "@testing-library/react-native";
import { showLoneScreen } from "../../../tests/support/loneScreen.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { CopiesProgress } from "./CopiesProgress.js";

jest.mock("../../hooks/useFirestore.js");

test("a change that is still on its way shows how far it has got", async () => {
  useLiveQuery.mockReturnValue({ data: [{ title: "Aurora", progress: 0.25 }] });

  await showLoneScreen(CopiesProgress);

  expect(screen.getByLabelText("Sto aggiornando «Aurora»")).toHaveAccessibilityValue({ now: 25 });
});
