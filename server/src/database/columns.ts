import { customType } from 'drizzle-orm/pg-core';

/** A timestamp in the database, and epoch milliseconds in the code, as everywhere in core. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: at => new Date(at).toISOString(),
  fromDriver: text => Date.parse(text),
});
