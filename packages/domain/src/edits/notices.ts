export const noticeEdits = {};
