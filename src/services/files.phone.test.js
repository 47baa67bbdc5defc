import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { files } from "./files.js";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

test("a HEIC photo is sent as the JPEG that the phone makes of it", async () => {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const renderAsync = async () => ({ saveAsync, release() {} });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
  File.mockReturnValue({ size: 4000 });

  const photo = await files.convertPhoto({
    uri: "file:///a.heic",
    size: 900,
    mimeType: "image/heic",
  });

  expect(photo).toMatchObject({ uri: "file:///converted.jpeg", size: 4000 });
});

test("a JPEG is sent as it is", async () => {
  const photo = { uri: "file:///a.jpg", size: 900, mimeType: "image/jpeg" };

  expect(await files.convertPhoto(photo)).toBe(photo);
});

test("an upload that the file store refuses is a failure", async () => {
  File.mockReturnValue({ upload: async () => ({ status: 403 }) });

  await expect(files.upload({ uri: "file:///a.jpg" }, "https://files.test")).rejects.toThrow("403");
});
