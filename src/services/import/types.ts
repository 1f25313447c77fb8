import type { NewPiece } from '@/services/model/piece';
import type { LengthUnit } from '@/utils/units';

import type { ImportIssue } from './issues';
import type { Table, TableLayout } from './table/types';

/** What a parser reads from a file. */
export interface PieceList {
  pieces: NewPiece[];
  warnings: ImportIssue[];
}

/** The outcome for one file, archive entry or worksheet. It has either pieces or an error. */
export interface FileResult extends PieceList {
  name: string;
  error: ImportIssue | null;
  /** Present for a table, so that the user can have it read with another layout. */
  tableSource: { table: Table; layout: TableLayout } | null;
}

export interface ImportContext {
  /** The unit in which the user works. It is offered for a table that names none. */
  preferredUnit: LengthUnit;
  /** Awaited between steps, so that the screen can respond. A rejection cancels the import. */
  yieldControl: () => Promise<void>;
}
