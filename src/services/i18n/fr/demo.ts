import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {};
