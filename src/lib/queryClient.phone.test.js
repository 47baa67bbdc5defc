import { MutationObserver } from "@tanstack/react-query";
import { notAllowed } from "../../functions/domain/refusal.js";
import { Unreachable } from "./errors.js";
import { createQueryClient, refetchEvery } from "./queryClient.js";

const FAILING = {
  query: (client, fail) => client.query({ queryKey: ["match"], queryFn: fail, gcTime: 0 }),
  mutation: (client, fail) =>
    new MutationObserver(client, { mutationFn: fail, gcTime: 0 }).mutate(),
};

describe.each(Object.keys(FAILING))("a %s", (kind) => {
  async function errorsLoggedFor(error) {
    const logged = [];
    const client = createQueryClient({ error: (message, cause) => logged.push(cause) });
    await expect(FAILING[kind](client, () => Promise.reject(error))).rejects.toBe(error);
    return logged;
  }

  test("that meets a TypeError logs it", async () => {
    const error = new TypeError("undefined is not a function");

    expect(await errorsLoggedFor(error)).toEqual([error]);
  });

  test.each([new Unreachable(), notAllowed("No.")])("logs no $name", async (error) => {
    expect(await errorsLoggedFor(error)).toEqual([]);
  });
});

test("a query that is read every minute is tried again sooner after it got no answer", () => {
  const { refetchInterval } = refetchEvery(60_000);
  const error = new Unreachable({ code: "unavailable" });

  expect(refetchInterval({ state: { error: null } })).toBe(60_000);
  expect(refetchInterval({ state: { error } })).toBe(3000);
});

describe("a query that is read again only while its reply is partial", () => {
  const { refetchInterval } = refetchEvery(5000, { onlyWhile: (reply) => reply?.isPartial });

  test("stops once the reply is whole", () => {
    expect(refetchInterval({ state: { data: { isPartial: true } } })).toBe(5000);
    expect(refetchInterval({ state: { data: { isPartial: false } } })).toBe(false);
  });

  test("is tried again when its first read got no answer", () => {
    const error = new Unreachable({ code: "unavailable" });

    expect(refetchInterval({ state: { error } })).toBe(3000);
  });
});
