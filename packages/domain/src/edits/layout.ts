export const layoutEdits = {};
