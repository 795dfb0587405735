export const budgetEdits = {};
