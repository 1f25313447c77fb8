import type { Catalogue } from '../en';

export const report: Catalogue['report'] = {};
