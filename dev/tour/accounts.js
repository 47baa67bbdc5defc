import { randomId } from "../newsroomCalls.js";

export async function tourAccounts({ reader, guest }) {
  await reader.call("accounts.adoptGuest", await guest.call("accounts.issueGuestPass", {}));
  await reader.call("alerts.detachPhone", { token: randomId() });
  await reader.call("accounts.deleteAccount", { confirmed: true });
}
