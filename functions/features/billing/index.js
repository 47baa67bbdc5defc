import { confirmPurchase, restoreSubscription } from "./confirmPurchase.js";
import { openCheckout } from "./openCheckout.js";
import {
  endSandboxPurchases,
  recheckRefunds,
  recheckSubscriptions,
  refreshEntitlement,
} from "./rechecks.js";
import { storeNotifications } from "./storeNotifications.js";

export const billing = {
  actions: { openCheckout, confirmPurchase, restoreSubscription, refreshEntitlement },
  endpoints: { storeNotifications },
  schedules: {
    recheckSubscriptions: { schedule: "every 60 minutes", handler: recheckSubscriptions },
    endSandboxPurchases: { schedule: "every 60 minutes", handler: endSandboxPurchases },
    recheckRefunds: { schedule: "every day 04:30", handler: recheckRefunds },
  },
  options: { timeoutSeconds: 300 },
};
