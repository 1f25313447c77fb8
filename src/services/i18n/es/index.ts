import { calculation } from './calculation';
import { common } from './common';
import { demo } from './demo';
import { drawing } from './drawing';
import { exporting } from './exporting';
import { home } from './home';
import { importing } from './importing';
import { inventory } from './inventory';
import { pieces } from './pieces';
import { purchaseList } from './purchaseList';
import { report } from './report';
import { results } from './results';
import { saw } from './saw';
import { settings } from './settings';
import { setup } from './setup';
import { transfer } from './transfer';

export const es = {
  calculation,
  common,
  demo,
  drawing,
  exporting,
  home,
  importing,
  inventory,
  pieces,
  purchaseList,
  report,
  results,
  saw,
  settings,
  setup,
  transfer,
};
