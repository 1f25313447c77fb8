import type { Catalogue } from '../en';

export const pieces: Catalogue['pieces'] = {};
