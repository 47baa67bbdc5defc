export const imports = { actions: {} };
