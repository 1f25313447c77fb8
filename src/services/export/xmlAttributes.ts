/** Builds attributes for `XMLBuilder`, each named after its field. A `null` field is omitted. */
export function buildAttributes(fields: Record<string, unknown>): Record<string, string> {
  const attributes: Record<string, string> = {};
  for (const name in fields) {
    if (fields[name] !== null) attributes[`@_${name}`] = String(fields[name]);
  }
  return attributes;
}
