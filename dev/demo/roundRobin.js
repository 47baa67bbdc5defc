/** The matchdays of a league, each a list of `[home, away]`, in which all meet all twice. */
export function doubleRoundRobin(teams) {
  const [pivot, ...others] = teams.length % 2 === 0 ? teams : [null, ...teams];
  const firstHalf = others.map((_, round) => {
    const circle = [pivot, ...others.slice(round), ...others.slice(0, round)];
    return circle
      .slice(0, circle.length / 2)
      .map((team, index) => [team, circle.at(-1 - index)])
      .map((pair) => (round % 2 === 0 ? pair : pair.toReversed()))
      .filter((pair) => !pair.includes(null));
  });
  return [...firstHalf, ...firstHalf.map((pairs) => pairs.map((pair) => pair.toReversed()))];
}
