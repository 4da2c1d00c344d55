/** A record's text fields without the spaces that a phone's keyboard leaves around them. */
export const trimmed = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, typeof value === 'string' ? value.trim() : value]),
  );

/** The names of the fields in `changes` that differ from `record`. */
export const changedFields = (record, changes) =>
  Object.keys(changes).filter(
    (key) => JSON.stringify(changes[key] ?? null) !== JSON.stringify(record[key] ?? null),
  );

export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

export const distinct = (values) => [...new Set(values)];
