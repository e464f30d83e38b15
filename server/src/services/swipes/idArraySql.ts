/**
 * Returns SQL for a uuid[] `parameter` whose length the planner cannot see.
 * Given a short array, PostgreSQL would otherwise replan a prepared statement
 * on every call, which takes longer than running it.
 */
export function buildIdArraySql(parameter: `$${number}`): string {
  return `(SELECT ${parameter}::uuid[])::uuid[]`;
}
