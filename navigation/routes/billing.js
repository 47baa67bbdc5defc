import PaywallScreen from "../../src/screens/PaywallScreen.js";

export const billingRoutes = [{ name: "Paywall", component: PaywallScreen, modal: true }];
