import type {
  ConnectionLease,
  RemoteCommand,
} from '../../services/connections/types';
import { AppError } from '../../utils/errors';

/** Runs a script whose last line of output is one of `results`. Any other output is an error. */
export async function runServerScript<Result extends string>(
  lease: ConnectionLease,
  results: readonly Result[],
  { stdin, ...command }: RemoteCommand & { stdin?: string },
): Promise<Result> {
  const { stdout, stderr } = await lease.runCommand(command, { stdin });
  const lastLine = stdout.trimEnd().split('\n').pop();
  const result = results.find(candidate => candidate === lastLine);
  if (result === undefined) {
    throw createScriptError(stdout + stderr);
  }
  return result;
}

export function createScriptError(output: string): AppError {
  return new AppError(
    'agentScriptFailed',
    'A server script ended without a result',
    {
      detail: output.trim(),
    },
  );
}

export function createProjectMissingError(path: string): AppError {
  return new AppError(
    'agentProjectMissing',
    'projectDirectory is not a directory',
    { path },
  );
}
