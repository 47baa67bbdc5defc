import { Asset, requestPermissionsAsync } from "expo-media-library";

const ADD_ONLY = true;

/** Adds a downloaded photo to the phone's gallery. Resolves to false if the person forbids it. */
async function savePhoto(uri) {
  const { granted } = await requestPermissionsAsync(ADD_ONLY);
  if (granted) await Asset.create(uri);
  return granted;
}

export const gallery = { savePhoto };
