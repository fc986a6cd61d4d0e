import { checkSettings } from '@portal/server/check';
import { readEnvironment } from '@portal/server/platform/config/environment';

export async function runCheck(): Promise<void> {
  let failures = 0;
  for (const [system, findings] of Object.entries(checkSettings(readEnvironment(process.env)))) {
    console.log(system);
    for await (const { subject, problem } of findings) {
      console.log(problem ? `  FAILED  ${subject}. ${problem}` : `  ok      ${subject}`);
      if (problem) failures++;
    }
  }
  console.log(failures > 0 ? `\nFailed checks: ${failures}.` : '\nThe settings work.');
  process.exitCode = failures > 0 ? 1 : 0;
}
