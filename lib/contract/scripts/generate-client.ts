import { fileURLToPath } from 'node:url';
import { generate } from 'orval';
import { describeApi } from '../src/openapi';

const inApp = (file: string) => fileURLToPath(new URL(`../../../apps/teacher/services/api/${file}`, import.meta.url));

await generate({
  input: { target: JSON.parse(JSON.stringify(describeApi())) as Record<string, unknown> },
  output: {
    target: inApp(process.argv[2] ?? 'client.generated.ts'),
    client: 'axios-functions',
    override: { mutator: { path: inApp('request.ts'), name: 'request' }, enumGenerationType: 'union' },
  },
});
