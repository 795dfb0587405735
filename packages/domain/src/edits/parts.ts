export const partEdits = {};
