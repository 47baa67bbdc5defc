import { createURL } from "expo-linking";
import { Linking } from "react-native";
import { ROUTES } from "./routes/index.js";

function pathsOf(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

const LINK_PATTERNS = Object.values(pathsOf(ROUTES)).map(
  (path) => new RegExp(`/${path.replace(/\/:\w+/g, "(/[A-Za-z0-9][\\w-]*)")}/?$`),
);

// Social networks add parameters of their own, and none from outside may reach a screen.
function withoutParameters(url) {
  return url?.split(/[?#]/)[0];
}

function subscribe(listener) {
  const subscription = Linking.addEventListener("url", ({ url }) =>
    listener(withoutParameters(url)),
  );
  return () => subscription.remove();
}

export function createLinking(linkUrl) {
  return {
    prefixes: [linkUrl, "tribunetta://", createURL("/")],
    getInitialURL: async () => withoutParameters(await Linking.getInitialURL()),
    subscribe,
    // A link comes from outside: only a listed path with a well-formed id opens a screen.
    filter: (url) => LINK_PATTERNS.some((pattern) => pattern.test(url)),
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: { screens: pathsOf(ROUTES.filter((route) => route.tab)) },
        ...pathsOf(ROUTES.filter((route) => !route.tab)),
      },
    },
  };
}
