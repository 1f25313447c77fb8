import { PRINT_COLORS } from '../print/styles';

import { TICK_BOX } from './tickBoxes';

const { ink, secondaryInk, rule, tint, paper } = PRINT_COLORS;

export const REPORT_STYLES = `
  .bar svg { display: block; overflow: visible; }
  .order {
    display: inline-block;
    min-width: 24px;
    padding: 0 4px;
    border-radius: 4px;
    line-height: 15px;
    font-weight: 600;
    text-align: center;
  }
  .program-band { border-top: 1px solid ${rule}; background: ${tint}; }
  .tick {
    display: inline-block;
    min-width: ${TICK_BOX.minWidth}px;
    margin: 1px ${TICK_BOX.gap}px 0 0;
    padding: 0 ${TICK_BOX.padding - 1}px;
    border: 1px solid ${secondaryInk};
    border-radius: 2px;
    color: ${secondaryInk};
    font-size: ${TICK_BOX.fontSize}px;
    font-style: normal;
    line-height: 11px;
    text-align: center;
    vertical-align: top;
  }
  .tick.started { border-style: dashed; background: ${rule}; color: ${ink}; }
  .tick.completed { border-color: ${ink}; background: ${ink}; color: ${paper}; }
`;
