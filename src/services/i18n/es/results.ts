import type { Catalogue } from '../en';

export const results: Catalogue['results'] = {};
