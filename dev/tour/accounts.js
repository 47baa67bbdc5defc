import { randomId } from "../newsroomCalls.js";

export async function tourAccounts({ reader, guest, competition }) {
  const token = randomId();
  await reader.call("accounts.checkApp", {});
  await reader.call("alerts.startFollowing", { targetType: "competition", id: competition.id });
  await reader.call("alerts.attachPhone", { token, platform: "android" });
  await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass", {}));
  await reader.call("alerts.detachPhone", { token });
  await reader.call("accounts.deleteAccount", { confirmed: true });
}
