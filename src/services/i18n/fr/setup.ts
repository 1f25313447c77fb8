import type { Catalogue } from '../en';

export const setup: Catalogue['setup'] = {};
