import { z } from 'zod';

export const materialSchema = z.object({ profile: z.string(), grade: z.string() });

/** A profile and a grade, both normalised. Either may be empty. A bar holds one material. */
export type Material = z.infer<typeof materialSchema>;

/** Normalises a profile or a grade: `ipe  300` becomes `IPE300`, `L50*50*6` becomes `L50X50X6`. */
export function normalizeDesignation(designation: string): string {
  return designation
    .toUpperCase()
    .replace(/[*×]/g, 'X')
    .replace(/(\d)\s+(?=\d)|\s+/g, (_, digit?: string) => (digit ? `${digit} ` : ''));
}

/** Identifies a material in maps and routes. Normalised designations hold no lower-case letter. */
export function getMaterialKey({ profile, grade }: Material): string {
  return `p${profile}g${grade}`;
}

export function isSameMaterial(left: Material, right: Material): boolean {
  return left.profile === right.profile && left.grade === right.grade;
}

/** Copies the material out of a piece, plan or remnant. */
export function getMaterial({ profile, grade }: Material): Material {
  return { profile, grade };
}
