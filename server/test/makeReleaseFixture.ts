// Saves this version's database, with rows in every table, for later versions to migrate and open.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import manifest from '../package.json' with { type: 'json' };
import { fillEveryTable } from './household';
import { verifier } from './receipts';
import { startTestServer } from './testServer';

/** Comments, psql's own commands and settings that differ between versions of PostgreSQL. */
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*)?\n/gm;

const server = await startTestServer({ verifier });
try {
  await fillEveryTable(server);
  const options = ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8' });
  writeFileSync(
    new URL(`releases/${manifest.version}.sql`, import.meta.url),
    dump.replace(NOT_PORTABLE, ''),
  );
} finally {
  await server.stop();
}
