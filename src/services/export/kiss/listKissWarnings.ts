import { truncateText } from '@/services/drawing/shapes/text';
import type { Localizer } from '@/services/i18n/localizer';
import { getDesignation } from '@/services/import/kiss/materialTypes';
import { hasAngledEnd } from '@/services/model/angles';
import type { Piece } from '@/services/model/piece';
import { dedupeBy } from '@/utils/collections';

import { type KissPart, listKissParts } from './kissFields';

const MAX_EXAMPLE_LENGTH = 24;

type ChangeCode = 'MARK_CHANGED' | 'MATERIAL_CHANGED' | 'LENGTH_ROUNDED';

interface Conversion {
  original: string;
  written: string;
}

/** Says, one sentence each, what a KISS file of `pieces` changes or leaves out. */
export function listKissWarnings(pieces: readonly Piece[], localizer: Localizer): string[] {
  const { t, formatNumber } = localizer;
  const parts = listKissParts(pieces);

  function describeChanges(code: ChangeCode, convert: (part: KissPart) => Conversion[]): string {
    const changes = dedupeBy(
      parts.flatMap(convert).filter(({ original, written }) => original !== written),
      ({ original }) => original,
    );
    if (changes.length === 0) return '';
    const example = `${truncateText(changes[0].original, MAX_EXAMPLE_LENGTH)} → ${changes[0].written}`;
    return t(`exporting.kiss.${code}`, { count: changes.length, example });
  }

  const hasGeometry = pieces.some(
    ({ angles, machining }) => hasAngledEnd(angles) || machining.length > 0,
  );
  return [
    describeChanges('MARK_CHANGED', ({ piece, mark }) => [{ original: piece.mark, written: mark }]),
    describeChanges('MATERIAL_CHANGED', (part) => [
      { original: part.piece.profile, written: getDesignation(part) },
      { original: part.piece.grade, written: part.grade },
    ]),
    describeChanges('LENGTH_ROUNDED', ({ piece, length }) => [
      { original: formatNumber(piece.lengthMm), written: formatNumber(Number(length)) },
    ]),
    hasGeometry ? t('exporting.kiss.geometryOmitted') : '',
    pieces.some(({ grade }) => grade === '') ? t('exporting.kiss.gradeMissing') : '',
  ].filter(Boolean);
}
