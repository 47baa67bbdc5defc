// A phone draws no focus ring.
const STYLES = "input, textarea { outline: none; }";

export function addPreviewStyles() {
  document.head.append(Object.assign(document.createElement("style"), { textContent: STYLES }));
}
