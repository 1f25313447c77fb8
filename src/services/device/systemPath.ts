const FILE_URI_PATTERN = /^(file|content):\/\//i;

/** Sends the URI of a file from another app to the `/open` route, and keeps any other `path`. */
export function resolveSystemPath(path: string): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // expo-router decodes a parameter twice: when it parses the query, and in useLocalSearchParams.
  return `/open?uri=${encodeURIComponent(encodeURIComponent(path))}`;
}
