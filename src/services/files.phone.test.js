import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { files } from "./files.js";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

afterEach(() => {
  jest.restoreAllMocks();
  files.discardAllBut([]);
});

function aCachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri };
}

function pick(...names) {
  const assets = names.map((name) => aCachedFile(name, "0123456789"));
  launchImageLibraryAsync.mockResolvedValue({ assets });
  return files.pickPhotos(names.length);
}

function namesOfCopies() {
  return new Directory(Paths.cache, "uploads").list().map(({ name }) => name);
}

test("a HEIC photo is sent as the JPEG that the phone makes of it", async () => {
  const saveAsync = async ({ format }) => aCachedFile(`converted.${format}`, "jpeg");
  const renderAsync = async () => ({ saveAsync, release() {} });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });

  const photo = await files.convertPhoto({ uri: "file:///a.heic", mimeType: "image/heic" });

  expect(photo).toMatchObject({ uri: expect.stringMatching(/converted\.jpeg$/), size: 4 });
});

test("a JPEG is sent as it is", async () => {
  const photo = { uri: "file:///a.jpg", size: 900, mimeType: "image/jpeg" };

  expect(await files.convertPhoto(photo)).toBe(photo);
});

test("a part of a picked file can be read", async () => {
  const [file] = await pick("partita.mp4");

  const bytes = await files.read(file, { start: 2, length: 3 });

  expect(String.fromCharCode(...bytes)).toBe("234");
});

test("a part that is cut off leaves no copy", async () => {
  jest.spyOn(File.prototype, "upload").mockRejectedValue(new Error("The connection was lost."));

  await expect(files.uploadBytes(new Uint8Array(9), "https://files.test")).rejects.toThrow("lost");

  expect(namesOfCopies()).toEqual([]);
});

test("the copies that no upload needs are deleted", async () => {
  const [needed] = await pick("gol.jpg", "parata.jpg");

  files.discardAllBut([needed]);

  expect(namesOfCopies()).toEqual(["gol.jpg"]);
});
