// Writes docs/routes.md from the contract. With --check, it fails if that page is out of date.
import { api, type Endpoint } from '@portal/contract';
import { readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';

const PAGE = 'docs/routes.md';

const rows = Object.values<Endpoint>(api).map(
  ({ method, path, audience, summary }) => `| \`${method} ${path}\` | ${audience} | ${summary} |`,
);
const page = await format(
  `# Routes

Every route of the [API](api.md), below \`/api\`. \`account\` is anyone signed in, and \`identified\` a
patient or a doctor. \`npm run docs:routes\` writes this page from the contract.

| Route | For | Does |
| --- | --- | --- |
${rows.join('\n')}`,
  { parser: 'markdown' },
);

if (!process.argv.includes('--check')) {
  writeFileSync(PAGE, page);
} else if (readFileSync(PAGE, 'utf8') !== page) {
  console.error(`${PAGE} is out of date. Run: npm run docs:routes`);
  process.exitCode = 1;
}
