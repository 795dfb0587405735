export const alertEdits = {};
