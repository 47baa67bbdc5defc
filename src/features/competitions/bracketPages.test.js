import { branchesOf, currentPageOf, pagesOf, pathOf } from "./bracketPages.js";

function aTie(id, sides, reason = null) {
  return { id, reason, sides: sides.map((side) => ({ teamId: null, winnerOf: null, ...side })) };
}

const between = (first, second) => [{ teamId: first }, { teamId: second }];
const winnersOf = (first, second) => [{ winnerOf: first }, { winnerOf: second }];
const idsOf = (branches) => branches.map(({ contests }) => contests.map(({ id }) => id).join("+"));

const QUARTERS = ["AB", "CD", "EF", "GH"].map((id) => aTie(id, between(...id), "score"));
const SEMIS = [
  aTie("upper", [{ winnerOf: "AB", teamId: "A" }, { winnerOf: "GH" }]),
  aTie("lower", winnersOf("CD", "EF")),
];
const PAGES = pagesOf({
  stages: [
    {
      name: "Play-off",
      rounds: [
        { id: "quarters", name: "Quarti di finale", ties: QUARTERS },
        { id: "semis", name: "Semifinali", ties: SEMIS },
      ],
    },
    {
      name: "Play-out",
      rounds: [{ id: "only", name: "Spareggi", ties: [aTie("YZ", between("Y", "Z"))] }],
    },
  ],
});

test("a stage of one round goes by its own name, beside the rounds of another", () => {
  expect(PAGES.map(({ label }) => label)).toEqual(["Quarti di finale", "Semifinali", "Play-out"]);
});

test("a bracket opens on the round that is being played", () => {
  expect(currentPageOf(PAGES).label).toBe("Semifinali");
});

test("a bracket that is over opens on its final, not on the play-out after it", () => {
  const pages = [
    { label: "Finale", isOver: true, round: { prize: "title" } },
    { label: "Play-out", isOver: true, round: { prize: "safety" } },
  ];

  expect(currentPageOf(pages).label).toBe("Finale");
});

test("ties whose winners meet are shown together", () => {
  expect(idsOf(branchesOf(PAGES[0], PAGES))).toEqual(["AB+GH", "CD+EF"]);
});

test("the tie that a reader followed a line to comes first", () => {
  expect(idsOf(branchesOf(PAGES[1], PAGES, "lower"))).toEqual(["lower", "upper"]);
});

test("a team's path has its ties of every round", () => {
  expect(idsOf(pathOf(["A"], PAGES))).toEqual(["AB", "upper"]);
});
