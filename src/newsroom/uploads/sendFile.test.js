import { GIGABYTE, MEGABYTE } from "../../../functions/domain/shop/media.js";
import { aTrack, aVideo, framesOf, PLACE, readerOf } from "../../../tests/support/videos.js";
import { Unreachable } from "../../lib/errors.js";
import { sendFile } from "./sendFile.js";

const HEIC = { uri: "file:///gol.heic", size: 900 };

function aSender() {
  const call = jest.fn(async () => ({ url: "https://files.test/incoming", parts: [] }));
  const onProgress = jest.fn();
  const files = {
    exists: () => true,
    md5Of: () => null,
    convertPhoto: async (file) => ({ ...file, uri: "file:///gol.jpg" }),
    read: (file, range) => readerOf(file.bytes)(range),
    upload: jest.fn(async () => 200),
    uploadBytes: jest.fn(async () => 200),
    discard: jest.fn(),
  };
  function send({ kind = "photo", file = HEIC, signal } = {}) {
    const upload = { id: "upload", kind, targetId: "derby", hasConsent: true };
    return sendFile({ call, files }, upload, file, { onProgress, signal });
  }
  const sendVideo = (bytes) => send({ kind: "video", file: { bytes, size: bytes.length } });
  return { call, files, onProgress, send, sendVideo };
}

test.each([
  ["photo", 50 * MEGABYTE + 1, "La foto supera il limite di 50 MB."],
  ["video", 20 * GIGABYTE + 1, "Il video supera il limite di 20 GB."],
])("a %s over its limit is refused before anything is sent", async (kind, size, message) => {
  const { call, send } = aSender();

  await expect(send({ kind, file: { size } })).rejects.toThrow(message);

  expect(call).not.toHaveBeenCalled();
});

test("a sound-only file is refused before anything is sent", async () => {
  const { call, sendVideo } = aSender();

  await expect(sendVideo(aVideo({ track: aTrack("soun") }))).rejects.toThrow("solo audio");

  expect(call).not.toHaveBeenCalled();
});

test("a video's frames leave the phone without the place where it was filmed", async () => {
  const { call, files, sendVideo } = aSender();
  const { length } = aVideo();
  call.mockResolvedValueOnce({ parts: [{ start: 0, length }], missingBytes: length });

  await sendVideo(aVideo());

  const [[sent]] = files.uploadBytes.mock.calls;
  expect([framesOf(sent), sent.includes(PLACE)]).toEqual(["frames", false]);
});

test("a resumed video's progress counts the parts that had arrived", async () => {
  const { call, onProgress, sendVideo } = aSender();
  const { length } = aVideo();
  call.mockResolvedValueOnce({ parts: [{ start: 30, length: 10 }], missingBytes: length - 30 });

  await sendVideo(aVideo());

  expect(onProgress).toHaveBeenNthCalledWith(1, 40 / length);
});

test("a photo that is already on sale is not sent", async () => {
  const { call, files, send } = aSender();
  call.mockResolvedValueOnce({ url: null, isRepeat: true });

  expect(await send()).toEqual({ isRepeat: true });
  expect(files.upload).not.toHaveBeenCalled();
});

test("a file that the system has cleared is asked for again", async () => {
  const { files, send } = aSender();
  files.exists = () => false;

  await expect(send()).rejects.toThrow("Il file non è più sul telefono.");
});

test("a file cancelled as its last byte leaves does not go on sale", async () => {
  const { call, files, send } = aSender();
  const controller = new AbortController();
  files.upload.mockImplementation(async () => controller.abort());

  await expect(send({ signal: controller.signal })).rejects.toThrow("annullato");

  expect(call.mock.calls.map(([action]) => action)).toEqual(["media.startUpload"]);
});

test("an upload that the file store refuses is a failure", async () => {
  const { files, send } = aSender();
  files.upload.mockResolvedValue(413);

  await expect(send()).rejects.toThrow("L'archivio ha rifiutato il file (errore 413).");
});

test("a photo that was cut off keeps only its picked copy, for the retry", async () => {
  const { files, send } = aSender();
  files.upload.mockRejectedValue(new Error("The connection was lost."));

  await expect(send()).rejects.toBeInstanceOf(Unreachable);

  expect(files.discard.mock.calls.map(([file]) => file.uri)).toEqual(["file:///gol.jpg"]);
});
