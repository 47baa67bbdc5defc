export const importsRoutes = [];
