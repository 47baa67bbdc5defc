import { useState } from "react";
import { Card } from "../../components/Card.js";
import { TrendChart } from "../../components/charts/TrendChart.js";
import { Segments } from "../../components/Segments.js";

const hasValues = ({ points }) => points.some(({ value }) => value !== null);

/** One of `charts` at a time, starting with the first that has something to show. */
export function TrendsCard({ title, charts }) {
  const [chosenTitle, setChosenTitle] = useState((charts.find(hasValues) ?? charts[0]).title);
  const options = charts.map((chart) => ({ value: chart.title, label: chart.title }));
  return (
    <Card title={title}>
      <Segments options={options} value={chosenTitle} onChange={setChosenTitle} />
      <TrendChart {...charts.find((chart) => chart.title === chosenTitle)} />
    </Card>
  );
}
