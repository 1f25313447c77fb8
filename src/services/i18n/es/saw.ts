import type { Catalogue } from '../en';

export const saw: Catalogue['saw'] = {};
