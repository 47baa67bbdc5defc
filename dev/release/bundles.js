import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { LOGINS } from "../logins.js";
import { runExpo, scratchFolder } from "./scratch.js";

const MAX_MEGABYTES = 7.5;
const FONTS_IN_USE = [
  "Cinzel_700Bold",
  "Inter_400Regular",
  "Inter_600SemiBold",
  "Inter_700Bold",
  "Ionicons",
  "Rajdhani_700Bold",
];
const MUST_NOT_SHIP = /^\/?(dev|tests)\/|react-native-web|firebase-admin/;

export async function checkBundles() {
  const folder = await scratchFolder();
  const read = (file) => readFile(path.join(folder, file));
  const readJson = async (file) => JSON.parse(await read(file));
  const platforms = ["--platform", "android", "--platform", "ios"];
  await runExpo([
    "export",
    ...platforms,
    "--source-maps",
    "--dump-assetmap",
    "--output-dir",
    folder,
  ]);

  const assets = Object.values(await readJson("assetmap.json"));
  const fonts = assets.filter(({ type }) => type === "ttf").map(({ name }) => name);
  assert.deepEqual(fonts.sort(), FONTS_IN_USE);

  const sizes = [];
  const { fileMetadata } = await readJson("metadata.json");
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const { sources } = await readJson(`${bundle}.map`);
    assert.ok(
      sources.includes("/src/services/billing.js"),
      "The source map lacks the app's own modules.",
    );
    assert.deepEqual(
      sources.filter((source) => MUST_NOT_SHIP.test(source)),
      [],
    );
    assert.equal(
      sources.filter((source) => source.includes("/@firebase/app/")).length,
      1,
      "With two copies of @firebase/app, Auth registers with one and the app asks the other.",
    );

    const bytecode = await read(bundle);
    assert.deepEqual(
      Object.values(LOGINS).filter(({ email }) => bytecode.includes(email)),
      [],
    );

    const megabytes = bytecode.length / 1e6;
    assert.ok(
      megabytes <= MAX_MEGABYTES,
      `The ${platform} bundle is ${megabytes} MB, over ${MAX_MEGABYTES}.`,
    );
    sizes.push(`${platform} ${megabytes.toFixed(2)} MB`);
  }
  return `The bundles hold nothing of dev/ and only the fonts in use: ${sizes.join(", ")}`;
}
