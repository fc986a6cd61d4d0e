import { test } from './support/fixtures';
import { runMainJob } from './support/main-job';

test('the main job: sign in, book, pay, open the record, revoke, "No access"', async ({
  context,
}) => {
  test.slow();
  await runMainJob(context, test.info().outputPath('data'));
});
