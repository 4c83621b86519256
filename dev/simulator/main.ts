import { readFileSync } from 'node:fs';

import { runScenario } from './runScenario';
import { parseScenarios } from './scenario';

async function simulateFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s simulate -- FILE');
  const results = [];
  for (const scenario of parseScenarios(JSON.parse(new TextDecoder().decode(readFileSync(filePath))))) {
    results.push(await runScenario(scenario));
  }
  console.log(JSON.stringify(results, null, 2));
}

simulateFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
