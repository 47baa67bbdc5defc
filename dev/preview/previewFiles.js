export const previewFiles = {};
