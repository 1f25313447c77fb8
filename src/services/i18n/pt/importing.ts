import type { Catalogue } from '../en';

export const importing: Catalogue['importing'] = {};
