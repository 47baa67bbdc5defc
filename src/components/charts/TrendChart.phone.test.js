import { fireEvent, render, screen } from "@testing-library/react-native";
import { rankTicksFor } from "./geometry.js";
import { TrendChart } from "./TrendChart.js";

function draw(values, mark) {
  const points = values.map((value, index) => {
    return { label: String(index + 1), name: `giornata ${index + 1}`, value };
  });
  const words = { title: "Posizione", formatValue: String, emptySentence: "Nessun dato." };
  render(<TrendChart mark={mark} points={points} ticks={rankTicksFor(20)} {...words} />);
}

const A_SEASON = Array.from({ length: 38 }, (_, index) => 20 - Math.floor(index / 2));

test.each([[[]], [[null, null]]])("a chart of %j says why it is empty", async (values) => {
  draw(values);

  expect(await screen.findByText("Nessun dato.")).toBeOnTheScreen();
});

describe.each([
  ["one point", [3], "Un solo dato: 3 (giornata 1)."],
  ["equal values", [4, 4, 4], "3 dati, tutti uguali a 4."],
  [
    "38 matchdays",
    A_SEASON,
    "38 dati, tra 2 e 20. Primo: 20 (giornata 1). Ultimo: 2 (giornata 38).",
  ],
])("a chart of %s", (name, values, summary) => {
  test("has a spoken summary", () => {
    draw(values);

    expect(screen.getByRole("img", { name: `Posizione. ${summary}` })).toBeOnTheScreen();
  });

  test.each(["line", "bars"])("has only real coordinates as %s", (mark) => {
    draw(values, mark);

    const paths = screen.root.findAllByType("RNSVGPath").map(({ props }) => props.d);
    expect(paths.join(" ")).toMatch(/^[MVZzhq\d\s.,-]+$/);
  });
});

test("the latest point is read out until another is touched", () => {
  draw(A_SEASON);
  expect(screen.getByText("giornata 38")).toBeOnTheScreen();

  fireEvent(screen.getByRole("img"), "responderRelease", { nativeEvent: { locationX: 0 } });

  expect(screen.getByText("giornata 1")).toBeOnTheScreen();
});
