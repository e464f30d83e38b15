import type { Queryable } from '../../src/db/database';

export function insertRow<Row extends object>(
  database: Queryable,
  table: string,
  columns: object,
) {
  const names = Object.keys(columns);
  const placeholders = names.map((_name, index) => `$${index + 1}`);
  return database.queryRequiredRow<Row>(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
    Object.values(columns),
  );
}

export function updateRow(
  database: Queryable,
  table: string,
  id: string,
  columns: object,
) {
  const assignments = Object.keys(columns).map(
    (name, index) => `${name} = $${index + 2}`,
  );
  return database.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1`,
    [id, ...Object.values(columns)],
  );
}

export async function listTablesContaining(database: Queryable, text: string) {
  const tables = await database.queryRows<{ name: string }>(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} t WHERE strpos(t::text, $1) > 0`,
  );
  const matches = await database.queryRows<{ name: string }>(
    searches.join(' UNION '),
    [text],
  );
  return matches.map(match => match.name);
}
