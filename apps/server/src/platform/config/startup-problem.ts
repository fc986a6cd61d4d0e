/** A reason not to start that the operator can mend. Its message is printed as it is. */
export class StartupProblem extends Error {}

/** Explains a failure to listen, if the operator can mend it by choosing another host or port. */
export function explainListenFailure(
  error: NodeJS.ErrnoException & { port?: number },
  hint: string,
): never {
  if (error.syscall !== 'listen') throw error;
  const cause =
    error.code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${error.code})`;
  throw new StartupProblem(`Port ${error.port} ${cause}. ${hint}`);
}
