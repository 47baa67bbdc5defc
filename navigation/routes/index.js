import { CORRESPONDENT_ROUTES } from "./correspondent.js";
import { EDITOR_ROUTES } from "./editor.js";
import { READER_ROUTES } from "./reader.js";

/**
 * Every screen, as `{ name, component }` with these options: `tab: { label, icon }` makes it a
 * bottom tab, in this order; `modal` is for forms; and `path` is the link that opens it.
 */
export const ROUTES = [...READER_ROUTES, ...EDITOR_ROUTES, ...CORRESPONDENT_ROUTES];

export function routesFor({ isEditor, clubIds }) {
  if (isEditor) return [...READER_ROUTES, ...EDITOR_ROUTES];
  return clubIds.length > 0 ? [...READER_ROUTES, ...CORRESPONDENT_ROUTES] : READER_ROUTES;
}
