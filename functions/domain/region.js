// The app and the server must name the same region.
export const REGION = "europe-west1";

/** The entry points export every function in one group, whose name Firebase puts in front. */
export function deployedNameOf(functionName) {
  return `tribunetta-${functionName}`;
}
