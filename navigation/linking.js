import { createURL } from "expo-linking";
import { ROUTES } from "./routes/index.js";

function pathsOf(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

const LINK_PATTERNS = Object.values(pathsOf(ROUTES)).map(
  (path) => new RegExp(`/${path.replace(/:\w+/g, "[A-Za-z0-9][\\w-]*")}/?$`),
);

export function createLinking() {
  return {
    prefixes: ["tribunetta://", createURL("/")],
    // A link comes from outside: only a listed path with a well-formed id opens a screen.
    filter: (url) => !url.includes("?") && LINK_PATTERNS.some((pattern) => pattern.test(url)),
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: { screens: pathsOf(ROUTES.filter((route) => route.tab)) },
        ...pathsOf(ROUTES.filter((route) => !route.tab)),
      },
    },
  };
}
