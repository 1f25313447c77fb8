import { isDesignation } from './isDesignation';

test.each(['IPE 200', 'HE 200 A', 'UPE160', 'Tubo 40x2', 'L 50 x 5', 'W8X10', 'Ø12'])(
  '"%s" names a section',
  (text) => {
    expect(isDesignation(text)).toBe(true);
  },
);

test.each(['D12', 'Tube 2', 'S275', 'Level 2', '4 x 900', 'C 4 x 900', 'IPE 80 x 2500', ''])(
  '"%s" names no section',
  (text) => {
    expect(isDesignation(text)).toBe(false);
  },
);
