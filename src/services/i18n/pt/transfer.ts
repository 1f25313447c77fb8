import type { Catalogue } from '../en';

export const transfer: Catalogue['transfer'] = {};
