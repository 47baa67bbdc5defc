import { GOAL_BANDS } from "../../../functions/domain/stats/goalBands.js";
import { PairedBarChart } from "../../components/charts/PairedBarChart.js";

/** `scored` and `conceded` have a count for each band. */
export function GoalBandsChart({ scored, conceded }) {
  const series = [
    { name: "Fatti", counts: scored },
    { name: "Subiti", counts: conceded },
  ];
  return <PairedBarChart labels={GOAL_BANDS} axisTitle="Minuto" series={series} />;
}
