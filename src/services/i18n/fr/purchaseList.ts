import type { Catalogue } from '../en';

export const purchaseList: Catalogue['purchaseList'] = {};
