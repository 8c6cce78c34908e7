/**
 * Writes server/openapi.yaml and, from it, the app's types and endpoints.
 * With --check, fails if either file had to change.
 */
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {generateEndpoints} from '@rtk-query/codegen-openapi';

import {PrerequisiteError, PROJECT_DIRECTORY, runScript, SERVER_DIRECTORY} from './environment';
import {runManageCommand} from './python';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/services/generatedApi.ts');

function readGeneratedFiles(): string {
  return readFileSync(SCHEMA_PATH, 'utf8') + readFileSync(OUTPUT_PATH, 'utf8');
}

runScript(async () => {
  const previousContent = readGeneratedFiles();
  runManageCommand(['spectacular', '--validate', '--fail-on-warn', '--file', SCHEMA_PATH]);
  await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    outputFile: OUTPUT_PATH,
    apiFile: './src/services/baseApi.ts',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    mergeReadWriteOnly: true,
    useUnknown: true,
  });
  if (process.argv.includes('--check') && readGeneratedFiles() !== previousContent) {
    throw new PrerequisiteError(
      'The generated API files were stale. Commit the regenerated files.',
    );
  }
});
