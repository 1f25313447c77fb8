export const purchaseList = {};
