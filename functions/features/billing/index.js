export const billing = { actions: {} };
