export const calculation = {};
