import fc from "fast-check";
import { mergeFeedPages, mergeMatches } from "./merging.js";

const PAGE_SIZE = 5;

test("a match that two follows share is listed once, by kick-off", () => {
  const derby = { id: "derby", kickoff: 2 };
  const opener = { id: "opener", kickoff: 1 };

  expect(mergeMatches([[derby], [derby], [opener]])).toEqual([opener, derby]);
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
