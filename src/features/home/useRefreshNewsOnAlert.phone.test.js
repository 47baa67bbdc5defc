import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { AccountContext } from "../../hooks/useAccount.js";
import { ServicesContext } from "../../hooks/useServices.js";
import { newsKey } from "./queries.js";
import { useRefreshNewsOnAlert } from "./useRefreshNewsOnAlert.js";

function anOpenApp() {
  const push = { onMessage: jest.fn() };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(newsKey("anna"), []);
  renderHook(useRefreshNewsOnAlert, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ push }}>
        <AccountContext value={{ userId: "anna" }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      </ServicesContext>
    ),
  });
  const [receiveAlert] = push.onMessage.mock.lastCall;
  const isNewsOutdated = () => queryClient.getQueryState(newsKey("anna")).isInvalidated;
  return { receiveAlert, isNewsOutdated };
}

test.each(["final", "report"])("a %s alert refreshes Home's news", (kind) => {
  const app = anOpenApp();

  app.receiveAlert({ kind });

  expect(app.isNewsOutdated()).toBe(true);
});

test("a goal alert leaves Home's news alone", () => {
  const app = anOpenApp();

  app.receiveAlert({ kind: "goal" });

  expect(app.isNewsOutdated()).toBe(false);
});
