import type { Database } from '../src';

/** Gives a function that tells how many statements have gone to PostgreSQL since this call. */
export function countQueries(database: Database): () => number {
  let count = 0;
  const counted = new WeakSet<object>();
  database.$client.on('acquire', client => {
    if (counted.has(client)) return;
    counted.add(client);
    client.query = new Proxy(client.query, {
      apply(query, self, args) {
        count++;
        return Reflect.apply(query, self, args);
      },
    });
  });
  return () => count;
}
