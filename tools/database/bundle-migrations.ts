// Collects the statements of the generated SQL migrations in one JSON file, which Metro, Jest and
// Node all import without a plugin.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = path.join(__dirname, '../../src/database/migrations');

const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(migrationsDirectory, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
