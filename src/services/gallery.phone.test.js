import { Asset, requestPermissionsAsync } from "expo-media-library";
import { gallery } from "./gallery.js";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
afterEach(() => jest.resetAllMocks());

test("a photo goes to the gallery with leave only to add", async () => {
  requestPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));

  await gallery.savePhoto("file:///gol.jpg");

  expect(Asset.create).toHaveBeenCalledWith("file:///gol.jpg");
});

test("nothing is saved when the person forbids it", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await gallery.savePhoto("file:///gol.jpg")).toBe(false);
  expect(Asset.create).not.toHaveBeenCalled();
});
