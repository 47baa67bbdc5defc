import { deleteAccount } from "./deleteAccount.js";
import { adoptGuest, issueGuestPass } from "./guests.js";
import { syncRoleClaim } from "./roles.js";

/** Does nothing. Like any action, it is refused to an app that is too old. */
function checkApp() {}

export const accounts = {
  actions: { checkApp, issueGuestPass, adoptGuest, deleteAccount },
  triggers: {
    syncRoleClaim: { on: "written", document: "roles/{userId}", handler: syncRoleClaim },
  },
};
