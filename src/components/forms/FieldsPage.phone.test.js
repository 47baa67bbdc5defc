import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { z } from "zod";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { Button } from "../Button.js";
import { FigureInput } from "../FigureInput.js";
import { ChoiceField, optionsOf } from "./ChoiceField.js";
import { FieldsPage } from "./FieldsPage.js";
import { FormPage } from "./FormPage.js";
import { useSchemaForm } from "./useSchemaForm.js";

const footSchema = z.object({ id: z.string(), foot: z.string() });

function ShirtScreen() {
  return (
    <FieldsPage title="Distinte" footer={<Button label="Salva" />}>
      <FigureInput label="Maglia" digits={2} />
    </FieldsPage>
  );
}

async function saveAndBeRefused(refusal) {
  function FootScreen() {
    const form = useSchemaForm(footSchema, { id: "rossi", foot: "left" });
    return (
      <FormPage title="Giocatore" form={form} onSave={() => Promise.reject(refusal)}>
        <ChoiceField name="foot" label="Piede" options={optionsOf({ left: "Sinistro" })} />
      </FormPage>
    );
  }
  await showLoneScreen(FootScreen);
  fireEvent.press(screen.getByText("Salva"));
  await letTimePass(1000);
}

test("a number pad has a key that closes it", async () => {
  await showLoneScreen(ShirtScreen);

  expect(screen.getByLabelText("Maglia")).toHaveProp("inputAccessoryViewButtonLabel", "Fine");
});

test("the field being typed in is kept clear of the footer, however tall", async () => {
  await showLoneScreen(ShirtScreen);

  fireEvent(screen.getByText("Salva"), "layout", { nativeEvent: { layout: { height: 140 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(140);
});

test("a refusal of a field is said once", async () => {
  await saveAndBeRefused(invalidInput("Scegli l'altro piede.", "foot"));

  expect(screen.getAllByText("Scegli l'altro piede.")).toHaveLength(1);
});

test("the footer points to a refused field, which may be out of sight", async () => {
  await saveAndBeRefused(invalidInput("Scegli l'altro piede.", "foot"));

  expect(screen.getByText("Controlla i campi segnati in rosso.")).toBeOnTheScreen();
});

test("a refusal is still said once after a second try", async () => {
  await saveAndBeRefused(invalidInput("Scegli l'altro piede.", "foot"));

  fireEvent.press(screen.getByText("Salva"));
  await letTimePass(1000);

  expect(screen.getAllByText("Scegli l'altro piede.")).toHaveLength(1);
});

test("a refusal of a value that has no field is still said", async () => {
  await saveAndBeRefused(invalidInput("Questo giocatore esiste già.", "id"));

  expect(screen.getByText("Questo giocatore esiste già.")).toBeOnTheScreen();
});

test("a wrong field that has no keyboard is scrolled into view", async () => {
  View.prototype.measureLayout.mockImplementationOnce((content, report) => report(0, 900, 328, 80));

  await saveAndBeRefused(invalidInput("Scegli l'altro piede.", "foot"));

  const { scrollTo } = screen.UNSAFE_getByType(KeyboardAwareScrollView).instance;
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 900 });
});
