import { deleteAccount } from "./deleteAccount.js";
import { adoptGuest, issueGuestPass } from "./guests.js";
import { syncRoleClaim } from "./roles.js";

export const accounts = {
  actions: { issueGuestPass, adoptGuest, deleteAccount },
  triggers: {
    syncRoleClaim: { on: "written", document: "roles/{userId}", handler: syncRoleClaim },
  },
};
