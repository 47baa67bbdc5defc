import fc from "fast-check";
import { changesFirstPage, mergeFeedPages, mergeMatches, withTeamsFirst } from "./merging.js";

const PAGE_SIZE = 5;

test("a match that two follows share is listed once, by kick-off", () => {
  const derby = { id: "derby", kickoff: 2 };
  const opener = { id: "opener", kickoff: 1 };

  expect(mergeMatches([[derby], [derby], [opener]])).toEqual([opener, derby]);
});

test("a followed team's match comes before the rest of its league", () => {
  const other = { id: "other", teamIds: ["colle", "dosso"] };
  const ours = { id: "ours", teamIds: ["borgo", "aurora"] };

  expect(withTeamsFirst([other, ours], ["aurora"])).toEqual([ours, other]);
});

describe("a first page that two sources have filled", () => {
  const source = { topics: ["team:aurora"], pageSize: 2 };
  const ours = { id: "ours", at: 3, topics: ["team:aurora"], score: "1–0" };
  const older = { ...ours, id: "older", at: 1 };
  const firstPage = [ours, { id: "theirs", at: 2, topics: ["team:borgo"] }];

  test("is not changed by the items that it was made from", () => {
    expect(changesFirstPage(firstPage, source, [ours, older])).toBe(false);
  });

  test.each([
    ["a new item", [{ ...ours, id: "new", at: 4 }, ours]],
    ["a corrected item", [{ ...ours, score: "1–1" }, older]],
    ["a withdrawn item", [older]],
  ])("is changed by %s", (_, items) => {
    expect(changesFirstPage(firstPage, source, items)).toBe(true);
  });
});

function readWholeFeed(sources) {
  const feed = [];
  let page;
  do {
    const last = feed.at(-1);
    const isAfter = ({ at, id }) => !last || at < last.at || (at === last.at && id < last.id);
    const pages = sources.map((items) => items.filter(isAfter).slice(0, PAGE_SIZE));
    page = mergeFeedPages(pages, PAGE_SIZE);
    feed.push(...page);
  } while (page.length === PAGE_SIZE);
  return feed;
}

test("paging through overlapping sources gives every item once, newest first", () => {
  const memberships = fc.array(fc.subarray([0, 1, 2], { minLength: 1 }), { minLength: 12 });
  const property = fc.property(memberships, (sourcesOfItems) => {
    const newestFirst = sourcesOfItems.map((sources, index) => {
      return { id: `item-${900 - index}`, at: -Math.floor(index / 4), sources };
    });
    const sources = [0, 1, 2].map((source) =>
      newestFirst.filter((item) => item.sources.includes(source)),
    );

    expect(readWholeFeed(sources)).toEqual(newestFirst);
  });
  fc.assert(property, { seed: 1 });
});
