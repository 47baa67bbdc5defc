import { homeRoutes } from "./home.js";
import { readerRoutes } from "./reader.js";
import { pressRoutes } from "./press.js";
import { accountRoutes } from "./account.js";
import { deskRoutes } from "./desk.js";
import { consoleRoutes } from "./console.js";
import { importsRoutes } from "./imports.js";
import { billingRoutes } from "./billing.js";
import { statsRoutes } from "./stats.js";
import { mediaRoutes } from "./media.js";

/**
 * Every screen, as `{ name, component }` with these options: `tab: { label, icon }` makes it a
 * bottom tab, in this order; `modal` is for forms; `editorOnly` hides it from readers; and `path`
 * is the link that opens it.
 */
export const ROUTES = [
  ...homeRoutes,
  ...readerRoutes,
  ...pressRoutes,
  ...accountRoutes,
  ...deskRoutes,
  ...consoleRoutes,
  ...importsRoutes,
  ...billingRoutes,
  ...statsRoutes,
  ...mediaRoutes,
];

export function routesFor({ isEditor }) {
  return ROUTES.filter((route) => isEditor || !route.editorOnly);
}
