/** Replaces the row that has the id of `row`, or appends `row`. */
export function upsertById<Row extends { id: string }>(rows: Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((existingRow) => (existingRow.id === row.id ? row : existingRow))
    : [...rows, row];
}
