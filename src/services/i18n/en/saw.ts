export const saw = {};
