export const goalEdits = {};
