export const adviceEdits = {};
