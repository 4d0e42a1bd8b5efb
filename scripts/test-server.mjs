// Runs the Go tests with the race detector. Command-line arguments replace the package pattern.
import { getDatabaseUrl } from './lib/environment.mjs';
import { runGoOrExit } from './lib/go.mjs';

const testArguments = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];

await runGoOrExit(['test', '-race', ...testArguments], { DATABASE_URL: getDatabaseUrl() });
