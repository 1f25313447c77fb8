import type { Section } from '@/services/model/section';

/** What a designation says about its section. */
export interface SectionMatch {
  section: Section;
  /** Of carbon steel. `null` when the designation does not determine it. */
  weightPerMetreKg: number | null;
  /** A catalogue size, dimensions in the designation, or a weight in the designation. */
  source: 'TABLE' | 'DIMENSIONS' | 'DESIGNATION';
  /** The canonical prefix, such as `HEA` for `HE200A`. */
  family: string;
}
