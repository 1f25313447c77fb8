import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  calculateProject,
  completeCuts,
  IPE200,
} from '../../../../dev/testing/projects';
import { keepOffcuts } from '../cutting/cuttingProgress';
import { getProgramLayout } from '../programs/programLayout';
import { resolveMaterial, updateMaterialSettings } from '../project/materials';
import { addPieces } from '../project/pieceEdits';
import { setPlanProgress } from '../project/projectEdits';
import { summarizeProject } from '../project/summarizeProject';

import { getTotals } from './totals';
import { sumValuations, valuePrograms } from './valuation';

test('accounts for every millimetre bought', async () => {
  const { plans } = await buildPlannedProject([[2800.1, 3]], { kerfMm: 2.2, trimMm: 10.3 });
  expect(getTotals(plans[0].programs)).toMatchObject({
    stockMm: 12000,
    piecesMm: 8400.3,
    kerfMm: 6.6,
    trimMm: 20.6,
    keepMm: 3187.4,
    scrapMm: 385.1,
    wasteMm: 3599.7,
    efficiencyPct: 70,
  });
});

test('starts each piece after the trim and the earlier kerfs', async () => {
  const { plans } = await buildPlannedProject([[2000, 2], [500]], { trimMm: 10 });
  expect(getProgramLayout(plans[0].programs[0]).cutRuns).toMatchObject([
    { firstOrder: 1, lastOrder: 2, startMm: 10, pitchMm: 2003 },
    { firstOrder: 3, lastOrder: 3, startMm: 4016 },
  ]);
});

describe('weight and cost', () => {
  test('values the whole bars', async () => {
    const project = await buildPlannedProject([[1000]], { pricePerKg: 1.15 });
    const valuation = valuePrograms(project.plans[0].programs, resolveMaterial(project, IPE200));
    expect(valuation).toMatchObject({ weightKg: 134.4, cost: 154.56 });
  });

  test('pays once for an offcut that the same plan reuses', async () => {
    const planned = await buildPlannedProject([[4000]], { pricePerKg: 1 });
    const cut = setPlanProgress(planned, keepOffcuts(completeCuts(planned.plans[0], 1), 0, 1997));
    const remnants = summarizeProject(cut).keptRemnants;
    const project = await calculateProject(addPieces(cut, buildPieces([[1900]])), { remnants });
    expect(getTotals(project.plans[0].programs)).toMatchObject({ stockMm: 6000, keepMm: 0 });
    expect(valuePrograms(project.plans[0].programs, resolveMaterial(project, IPE200)).cost).toBe(
      134.4,
    );
  });

  test('prefers an imported weight to the section table', () => {
    const project = buildProject([[1000, 1, { weightPerMetreKg: 23 }]]);
    expect(resolveMaterial(project, IPE200)).toMatchObject({
      weightPerMetreKg: 23,
      weightSource: 'IMPORTED',
    });
  });

  test('prefers a typed weight to an imported one', () => {
    const imported = buildProject([[1000, 1, { weightPerMetreKg: 23 }]]);
    const project = updateMaterialSettings(imported, IPE200, { weightPerMetreKg: 24 });
    expect(resolveMaterial(project, IPE200).weightPerMetreKg).toBe(24);
  });

  test('never applies a typed weight to another profile', () => {
    const project = updateMaterialSettings(buildProject(), IPE200, { weightPerMetreKg: 24 });
    expect(resolveMaterial(project, { profile: 'SPECIAL', grade: '' }).weightPerMetreKg).toBeNull();
  });

  test.each([
    ['6061-T6', null],
    ['ENAW-6060', null],
    ['ALU', null],
    ['A36', 22.4],
    ['4140', 22.4],
  ])('gives IPE200 in grade %s the table weight %s', (grade, expected) => {
    expect(resolveMaterial(buildProject(), { ...IPE200, grade }).weightPerMetreKg).toBe(expected);
  });

  test('marks a sum that lacks a value as incomplete', () => {
    expect(
      sumValuations([
        { weightKg: 0.1, cost: 5 },
        { weightKg: 0.2, cost: null },
      ]),
    ).toEqual({
      weightKg: 0.3,
      cost: 5,
      isWeightIncomplete: false,
      isCostIncomplete: true,
    });
  });
});
