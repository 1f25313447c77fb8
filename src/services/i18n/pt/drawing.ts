import type { Catalogue } from '../en';

export const drawing: Catalogue['drawing'] = {};
