const NOT_DEPLOYED = 404;
const NOT_IMPLEMENTED = 501;

/**
 * The first release's server does not check the data's format, and would write over migrated data.
 * It alone answers an empty call as an unknown action: later ones ask for the app's format first.
 */
export async function requireFirstReleaseGone(functionUrl) {
  const response = await fetch(functionUrl, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ data: {} }),
  });
  if (response.status === NOT_DEPLOYED) return;
  if (response.status === NOT_IMPLEMENTED) {
    throw new Error("The first release's server is still running. Deploy this release first.");
  }

  const { error } = await response.json().catch(() => ({}));
  if (error?.details?.reason !== "appTooOld") {
    throw new Error(
      `${functionUrl} answered ${response.status}, which does not say what release it is. Try again once it works.`,
    );
  }
}
