import type { BarGroup, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { getRepeatCount } from '@/services/planning/programs/bars';
import { type CutRunLayout, getProgramLayout } from '@/services/planning/programs/programLayout';
import { resolveMaterial } from '@/services/planning/project/materials';
import type { UnplannedPiece } from '@/services/planning/totals/quantities';
import { getTotals, isOffcutKept } from '@/services/planning/totals/totals';
import { valuePrograms } from '@/services/planning/totals/valuation';

import { type BuilderElement, buildPieceListElement } from './pieceListXml';
import {
  type ExportSelection,
  getSelectedProof,
  listSelectedPieces,
  listSelectedUnplannedPieces,
  type SelectedPlan,
} from './selection';
import { serializeXml } from './serializeXml';
import { buildAttributes } from './xmlAttributes';

const FORMAT_VERSION = 1;

function buildCutElement(cutRun: CutRunLayout): BuilderElement {
  const { firstOrder, count, mark, lengthMm, startMm, pitchMm, angles, rejection } = cutRun;
  const angledEnds = Object.entries(angles).filter(([, angleDeg]) => angleDeg !== 0);
  return buildAttributes({
    order: firstOrder,
    count,
    mark,
    lengthMm,
    startMm,
    pitchMm: count > 1 ? pitchMm : null,
    ...Object.fromEntries(angledEnds),
    rejection,
  });
}

function buildBarsElement(program: Program, barGroup: BarGroup): BuilderElement {
  return buildAttributes({
    count: barGroup.barCount,
    source: barGroup.remnantId === null ? 'NEW' : 'REMNANT',
    completedCutCount: barGroup.completedCutCount,
    offcut: isOffcutKept(program, barGroup) ? 'KEEP' : 'SCRAP',
  });
}

function buildProgramElement(program: Program, number: number): BuilderElement {
  const { cutRuns, offcutMm } = getProgramLayout(program);
  const { stockLengthMm } = program;
  return {
    ...buildAttributes({ number, repeatCount: getRepeatCount(program), stockLengthMm, offcutMm }),
    cut: cutRuns.map(buildCutElement),
    bars: program.barGroups.map((barGroup) => buildBarsElement(program, barGroup)),
  };
}

function buildPlanElement(project: Project, selectedPlan: SelectedPlan): BuilderElement {
  const { plan, programs, firstNumber, isOutOfDate } = selectedPlan;
  const { profile, grade, revision, algorithm, goal } = plan;
  const optimal = getSelectedProof(selectedPlan)?.isOptimal ?? false;
  const { weightKg, cost } = valuePrograms(programs, resolveMaterial(project, plan));
  const currency = cost === null ? null : project.settings.currency;
  return {
    ...buildAttributes({
      profile,
      grade,
      revision,
      algorithm,
      goal,
      optimal,
      outOfDate: isOutOfDate,
    }),
    saw: buildAttributes(plan.saw),
    totals: buildAttributes({ ...getTotals(programs), weightKg, cost, currency }),
    program: programs.map((program, index) => buildProgramElement(program, firstNumber + index)),
  };
}

function buildUnplannedElement({ piece, quantity, reason }: UnplannedPiece): BuilderElement {
  const { mark, profile, grade, lengthMm } = piece;
  return buildAttributes({ mark, profile, grade, lengthMm, quantity, reason });
}

/** The same in every language and unit system; docs/export-formats.md describes it. */
export function buildPlanXml(selection: ExportSelection, timestamp: string): string {
  const { project, scope, plans } = selection;
  return serializeXml({
    '?xml': buildAttributes({ version: '1.0', encoding: 'UTF-8' }),
    kerfbar: {
      ...buildAttributes({ version: FORMAT_VERSION }),
      project: buildAttributes({ name: project.name, exportedAt: timestamp }),
      scope: buildAttributes({ type: scope.type, ...(scope.type === 'range' && scope.range) }),
      pieces: buildPieceListElement(listSelectedPieces(selection)),
      plans: {
        plan: plans.map((selectedPlan) => buildPlanElement(project, selectedPlan)),
        unplanned: listSelectedUnplannedPieces(selection).map(buildUnplannedElement),
      },
    },
  });
}
