#!/usr/bin/env node
import { StartupProblem } from '@portal/server/platform/config/startup-problem';
import { parseCommandLine, USAGE } from './command-line';

// Each command loads only what it needs: `serve` never loads the sandbox.
async function main(): Promise<void> {
  const command = parseCommandLine(process.argv.slice(2));
  switch (command.name) {
    case 'demo':
      return (await import('./demo')).runDemo(command);
    case 'serve':
      return (await import('./serve')).runServe();
    case 'check':
      return (await import('./check')).runCheck();
    case 'migrate':
      return (await import('./migrate')).runMigrate();
    case 'support':
      return (await import('./support')).runSupport(command.args);
    case 'help':
      return console.log(USAGE);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupProblem ? error.message : error);
  process.exit(1);
});
