import type { Catalogue } from '../en';

export const calculation: Catalogue['calculation'] = {};
