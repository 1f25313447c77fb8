import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {};
