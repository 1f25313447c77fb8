import { SQUARE_ENDS } from '@/services/model/angles';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { exportPlan, listPageTexts } from '../../../../dev/testing/exportContent';
import {
  buildCrowdedBarProject,
  buildProgramsProject,
  changeKerf,
  rejectFirstCut,
} from '../../../../dev/testing/exportProjects';
import {
  buildPlannedProject,
  buildProject,
  calculateProject,
  completeCuts,
  IPE200,
} from '../../../../dev/testing/projects';

describe.each(['report', 'compact'])('the %s PDF', (format) => {
  const listPages = (project, options) => listPageTexts(exportPlan(project, format, options));
  const getText = (project, options) => listPages(project, options).join('');

  test('has the project, the date, the revision and its number on every page', async () => {
    const pages = listPages(await buildProgramsProject(80));
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((page, index) => {
      expect(page).toMatch(
        new RegExp(`Test job.*25 Mar 2027.*Revision 1.*Page ${index + 1} of ${pages.length}`),
      );
    });
  });

  test.each([
    ['the totals', 'Bars 2 Pieces 4 Efficiency 96.7% Waste 400 mm Weight 269 kg Cost €537.60'],
    ['the bars to fetch', 'Bars to fetch 2 × 6000 mm'],
    ['the saw settings', 'Saw settings Saw kerf 3 mm'],
  ])('gives %s', async (_, expected) => {
    expect(getText(await buildPlannedProject([[2900, 4]], { pricePerKg: 2 }))).toContain(expected);
  });

  test('lists the mark and length of pieces too short to label on the bar', async () => {
    const text = getText(await buildPlannedProject([[5800], [35, 4]]));
    expect(text).toContain('1 5800 ×1 P1');
    expect(text).toContain('2–5 35 ×4 P2');
  });

  test('gives an angle with the side of its long point', async () => {
    const angles = { ...SQUARE_ENDS, webEndDeg: -15 };
    expect(getText(await buildPlannedProject([[2000, 1, { angles }]]))).toContain(
      'P1 0° 15° web Long at top',
    );
  });

  test('separates offcuts to keep from scrap', async () => {
    const text = getText(await buildPlannedProject([[5897], [3997]]));
    expect(text).toContain('Offcuts to keep 2000 mm · Scrap 100 mm');
    expect(text).toMatch(/Program 1.* 100 .*· Scrap.*Program 2.* 2000 .*· Keep/);
  });

  test('names the remnants to fetch', async () => {
    const remnants = [{ ...IPE200, id: 'r1', lengthMm: 2100, sourceProjectId: null }];
    const project = await calculateProject(buildProject([[2000]]), { remnants });
    expect(getText(project)).toContain('Offcuts from the rack 1 × 2100 mm');
  });

  test('names the pieces that are not in the plan', async () => {
    const text = getText(
      await buildPlannedProject([[1000], [7000, 2], [500, 3, { isLocked: true }]]),
    );
    expect(text).toContain('P2 IPE200 7000 ×2 Too long P3 IPE200 500 ×3 Locked');
  });

  test.each([
    ['cuts are already made', 'Already cut: bars 1–2 · bar 3 through cut 1'],
    ['bars are not yet at the saw', 'Bars still to fetch 1 × 6000 mm'],
  ])('says which %s', async (_, expected) => {
    const project = await buildPlannedProject([[1900, 12]]);
    const startedProject = setPlanProgress(project, completeCuts(project.plans[0], 7));
    expect(getText(startedProject)).toContain(expected);
  });

  test('has a tick box in the state of each bar', async () => {
    const project = await buildPlannedProject([[1900, 9]]);
    const html = exportPlan(setPlanProgress(project, completeCuts(project.plans[0], 4)), format);
    expect(html.match(/(?<=class="tick )\w+/g)).toEqual(['completed', 'started', 'pending']);
  });

  test('marks a rejected cut', async () => {
    const project = await buildPlannedProject([[1900, 3]]);
    expect(getText(rejectFirstCut(project))).toContain('1 1900 ×1 P1 Rejected: spoiled');
  });

  test('warns on every page of an out-of-date plan', async () => {
    const pages = listPages(changeKerf(await buildProgramsProject(80)));
    expect(pages.filter((page) => !page.includes('Out of date'))).toEqual([]);
  });

  test('claims a minimum only while the plan is up to date', async () => {
    const project = await buildPlannedProject([[1000]]);
    expect(getText(project)).toContain('Proven minimum');
    expect(getText(changeKerf(project))).not.toContain('Proven minimum');
  });

  test('keeps the program numbers of a range, and totals only that range', async () => {
    const project = await buildProgramsProject(4);
    const text = getText(project, {
      scope: { type: 'range', plan: project.plans[0], range: { from: 2, to: 3 } },
    });
    expect(text).toContain('IPE200 · Programs 2–3 of 4');
    expect(text.match(/Program \d/g)).toEqual(['Program 2', 'Program 3']);
    expect(text).toContain('Bars 5 Pieces 5');
  });

  test('says when the weight of a project leaves out a material', async () => {
    const project = await buildPlannedProject([[1000], [1000, 1, { profile: 'CUSTOM' }]]);
    expect(getText(project)).toContain('Weight (incomplete) 134 kg');
  });

  test('continues a program longer than a page, with each cut once', async () => {
    const pages = listPages(await buildCrowdedBarProject(60));
    expect(pages[1]).toContain('Program 1, continued');
    expect(pages.join('').match(/×1 P\d+/g)).toHaveLength(60);
  });

  test('says under the last cut of a page that its program continues', async () => {
    const pages = listPages(await buildCrowdedBarProject(60));
    expect(pages.map((page) => page.includes('continues on the next page'))).toEqual([true, false]);
  });

  test('does not grow with quantities', async () => {
    const fewBarsHtml = exportPlan(await buildPlannedProject([[4000, 9]]), format);
    const manyBarsHtml = exportPlan(await buildPlannedProject([[4000, 9999]]), format);
    expect(manyBarsHtml.length).toBeLessThan(1.1 * fewBarsHtml.length);
  });

  test('is in the language and units of the user', async () => {
    const project = await buildPlannedProject([[701.675]], { barMm: 6096 });
    const text = getText(project, { language: 'fr', unitSystem: 'FEET_AND_INCHES' });
    expect(text).toMatch(/Plan de débit.*25 mars 2027.*301 lb.*2&#39;-3 5\/8&quot;/);
  });
});

test('only the report with drawings draws its bars', async () => {
  const project = await buildProgramsProject(3);
  expect(exportPlan(project, 'report').match(/class="bar"[^>]*><svg/g)).toHaveLength(3);
  expect(exportPlan(project, 'compact')).not.toContain('class="bar"');
});
