import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { BUILT_CLI, stopProcess } from './server-process';

function launch(args: string[], env: NodeJS.ProcessEnv, cli: string) {
  const child = spawn(process.execPath, [cli, ...args], { env });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

/** Runs the built command to its end. */
export async function runCommand(args: string[], env: NodeJS.ProcessEnv = {}, cli = BUILT_CLI) {
  const run = launch(args, env, cli);
  const [exitCode] = await once(run.child, 'close');
  return { exitCode, output: run.output };
}

/** Starts the built demo as a user would, and reads its addresses from what it prints. */
export async function startDemoProcess(
  dataFolder: string,
  env: NodeJS.ProcessEnv = {},
  cli = BUILT_CLI,
) {
  const run = launch(['demo', '--port', '0', '--data', dataFolder], env, cli);
  await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => run.output.includes('Ctrl-C') && resolve(null));
    run.child.once('close', () => reject(new Error(`The demo ended:\n${run.output}`)));
  });
  const addressOf = (who: string) => new RegExp(`${who} +(\\S+)`).exec(run.output)![1]!;
  return {
    patientOrigin: addressOf('Patient'),
    doctorOrigin: addressOf('Doctor'),
    stop: () => stopProcess(run.child, 'SIGINT'),
    kill: () => stopProcess(run.child, 'SIGKILL'),
  };
}
