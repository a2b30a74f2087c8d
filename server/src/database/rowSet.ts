// Any number of rows as one JSON parameter. The statement's text then never varies, so it can be
// prepared once, and no upload runs into PostgreSQL's limit of 65,535 parameters.
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** The rows that `rowSetParameter` hands in, as a query to insert from. */
export function rowSet(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const rows = sql.placeholder(getTableName(table));
  return sql`select * from json_to_recordset(${rows}) as given(${sql.join(columns, sql`, `)})`;
}

export function rowSetParameter<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Record<string, string> {
  const converted = Object.entries(getTableColumns(table)).filter(
    ([, column]) => column.dataType === 'custom',
  );
  const encode = (row: Record<string, unknown>) => {
    const encoded = { ...row };
    for (const [key, column] of converted) {
      if (row[key] !== null) encoded[key] = column.mapToDriverValue(row[key]);
    }
    return encoded;
  };
  return { [getTableName(table)]: JSON.stringify(rows.map(encode)) };
}

/** The `set` of an upsert that overwrites the whole row. */
export const wholeRow = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map(key => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
