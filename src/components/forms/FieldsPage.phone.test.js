import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { showLoneScreen } from "../../../tests/support/loneScreen.js";
import { Button } from "../Button.js";
import { FigureInput } from "../FigureInput.js";
import { FieldsPage } from "./FieldsPage.js";

function ShirtScreen() {
  return (
    <FieldsPage title="Distinte" footer={<Button label="Salva" />}>
      <FigureInput label="Maglia" digits={2} />
    </FieldsPage>
  );
}

beforeEach(() => showLoneScreen(ShirtScreen));

test("a number pad has a key that closes it", () => {
  expect(screen.getByLabelText("Maglia")).toHaveProp("inputAccessoryViewButtonLabel", "Fine");
});

test("the field being typed in is kept clear of the footer, however tall", () => {
  fireEvent(screen.getByText("Salva"), "layout", { nativeEvent: { layout: { height: 140 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(140);
});
