import { consumableOf, GIGABYTE, MEGABYTE } from "../../../functions/domain/shop/media.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { formatDecimal } from "../../utils/numbers.js";

export const VIDEO_TITLE = "Video integrale";

export const PHOTOS_OFF_SALE = {
  icon: "images-outline",
  title: "Queste foto non sono più in vendita",
};

/** "640 kB", "8,4 MB", "3,2 GB" */
export function formatSize(bytes) {
  if (bytes >= GIGABYTE) return `${formatDecimal(bytes / GIGABYTE, 1)}\u00a0GB`;
  if (bytes >= MEGABYTE) return `${formatDecimal(bytes / MEGABYTE, 1)}\u00a0MB`;
  return `${Math.ceil(bytes / 1000)}\u00a0kB`;
}

/** "20 s", "47 min", "1 h 34 min" */
function formatDuration(duration) {
  if (duration < MINUTE) return `${Math.floor(duration / SECOND)} s`;
  const minutes = Math.round(duration / MINUTE);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "6000 × 4000 · 8,4 MB" for a photo, "1 h 34 min" for a video. */
export function describeItem(item) {
  if (item.kind === "photo") return `${item.width} × ${item.height} · ${formatSize(item.size)}`;
  return item.duration ? formatDuration(item.duration) : "In streaming";
}

export function packLabelOf(pack) {
  return `${pack.count} foto`;
}

/** "3 foto", "Video integrale" */
export function productLabelOf(productId) {
  const product = consumableOf(productId);
  return product.kind === "video" ? VIDEO_TITLE : packLabelOf(product);
}
