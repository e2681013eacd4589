import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

import { findServerProgram } from '../../../scripts/prerequisites';
import { getStack } from './stack';

/** Imports `lines` as one file with `wayfill import`, in a process of its own as a worker would. */
export async function importFeed(format: string, source: string, lines: string[]): Promise<void> {
  const filePath = test.info().outputPath(source);
  await writeFile(filePath, `${lines.join('\n')}\n`);
  await promisify(execFile)(
    findServerProgram('wayfill'),
    ['import', format, filePath, '--source', source],
    { env: { ...process.env, DATABASE_URL: getStack().databaseUrl } },
  );
}
