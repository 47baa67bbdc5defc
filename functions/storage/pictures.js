import { randomUUID } from "node:crypto";

/** Gives the picture's public address. Its name is random, so it leads to no other file. */
export function publishPicture({ fileStore }, bytes) {
  return fileStore.publish(`${randomUUID()}.webp`, bytes, "image/webp");
}

/** Takes a published picture down. It is safe to repeat, and `url` may be null. */
export async function deletePicture({ fileStore }, url) {
  if (url) await fileStore.unpublish(url.split("/").at(-1));
}

export function pictureUrlsOf({ crestUrl, photoUrl }) {
  return [crestUrl, photoUrl].filter(Boolean);
}
