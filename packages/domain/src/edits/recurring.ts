export const recurringEdits = {};
