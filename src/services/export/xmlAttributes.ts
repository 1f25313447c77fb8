/** Builds attributes for `XMLBuilder`, each named after its field. A `null` field is omitted. */
export function buildAttributes(fields: Record<string, unknown>): Record<string, unknown> {
  const attributes: Record<string, unknown> = {};
  for (const name in fields) {
    if (fields[name] !== null) attributes[`@_${name}`] = fields[name];
  }
  return attributes;
}
