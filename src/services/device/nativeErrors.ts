/** Resolves to `null` when `operation` rejects with one of the Expo error `codes`. */
export async function ignoreErrorCodes<Result>(
  operation: Promise<Result>,
  codes: string[],
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && codes.includes(String(error.code)))
      return null;
    throw error;
  }
}
