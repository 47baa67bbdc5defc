import { GIGABYTE, MEGABYTE } from "../../../functions/domain/shop/media.js";
import { sendFile } from "./sendFile.js";

const HEIC = { uri: "file:///gol.heic", size: 900 };

function aSender() {
  const call = jest.fn(async () => ({ url: "https://files.test/incoming" }));
  const files = {
    convertPhoto: async (file) => ({ ...file, uri: "file:///gol.jpg" }),
    upload: jest.fn(),
    discard: jest.fn(),
  };
  function send({ kind = "photo", file = HEIC, signal = new AbortController().signal } = {}) {
    const upload = { id: "upload", kind, targetId: "derby", hasConsent: true };
    return sendFile({ call, files }, upload, file, { signal });
  }
  return { call, files, send };
}

test.each([
  ["photo", 50 * MEGABYTE + 1, "La foto supera il limite di 50 MB."],
  ["video", 5 * GIGABYTE + 1, "Il video supera il limite di 5 GB."],
])("a %s over its limit is refused before anything is sent", async (kind, size, message) => {
  const { call, send } = aSender();

  await expect(send({ kind, file: { size } })).rejects.toThrow(message);

  expect(call).not.toHaveBeenCalled();
});

test("a file cancelled as its last byte leaves does not go on sale", async () => {
  const { call, files, send } = aSender();
  const controller = new AbortController();
  files.upload.mockImplementation(async () => controller.abort());

  await expect(send({ signal: controller.signal })).rejects.toThrow("annullato");

  expect(call.mock.calls.map(([action]) => action)).toEqual(["media.startUpload"]);
});

test("a published photo leaves no copy on the phone", async () => {
  const { files, send } = aSender();

  await send();

  const discarded = files.discard.mock.calls.map(([file]) => file.uri);
  expect(discarded).toEqual(["file:///gol.heic", "file:///gol.jpg"]);
});

test("a file that was cut off is kept for the retry", async () => {
  const { files, send } = aSender();
  files.upload.mockRejectedValue(new Error("The connection was lost."));

  await expect(send()).rejects.toThrow("Il caricamento si è interrotto.");

  expect(files.discard).not.toHaveBeenCalled();
});
