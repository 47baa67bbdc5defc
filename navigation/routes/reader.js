export const readerRoutes = [];
