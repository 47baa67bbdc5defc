import { utimesSync, watch } from "node:fs";
import path from "node:path";
import { ROOT } from "./processes.js";

/** The emulator watches only dev/functions, so a change in functions/ is passed on to it. */
export function reloadFunctionsOnChange() {
  const entry = path.join(ROOT, "dev/functions/index.js");
  watch(path.join(ROOT, "functions"), { recursive: true }, () => {
    utimesSync(entry, new Date(), new Date());
  });
}
