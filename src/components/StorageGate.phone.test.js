import { fireEvent, render, screen } from "@testing-library/react-native";
import reporterPhone from "../../tests/formats/1/reporterPhone.json";
import { aStorage } from "../../tests/support/storage.js";
import { ServicesContext } from "../hooks/useServices.js";
import { StorageGate } from "./StorageGate.js";
import { Text } from "./Text.js";

function startOn(storage) {
  render(
    <ServicesContext value={{ storage, logger: { error() {} } }}>
      <StorageGate>
        <Text>Home</Text>
      </StorageGate>
    </ServicesContext>,
  );
}

function aStorageThatFailsOnce() {
  const { offlineCache, ...work } = reporterPhone;
  const storage = aStorage(work);
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("The disk is full."));
  return storage;
}

test("a newer app's storage is neither opened nor touched", async () => {
  const texts = { ...reporterPhone, storageVersion: "1000" };
  const storage = aStorage(texts);

  startOn(storage);

  await screen.findByRole("button", { name: "Aggiorna l'app" });
  expect(screen.queryByText("Home")).toBeNull();
  expect(Object.fromEntries(storage.entries)).toEqual(texts);
});

test("storage that could not be migrated is not opened", async () => {
  startOn(aStorageThatFailsOnce());

  await screen.findByText(/libera spazio/);
  expect(screen.queryByText("Home")).toBeNull();
});

test("a migration that failed can be tried again", async () => {
  startOn(aStorageThatFailsOnce());

  fireEvent.press(await screen.findByRole("button", { name: "Riprova" }));

  expect(await screen.findByText("Home")).toBeOnTheScreen();
});
