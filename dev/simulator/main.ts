import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runScenario } from './runScenario';
import { parseScenarios } from './scenario';

function readJsonFile(filePath: string): unknown {
  try {
    // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', filePath));
    // TextDecoder removes a byte order mark.
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new Error(`Cannot read JSON from ${filePath}: ${String(error)}`);
  }
}

async function simulateFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s simulate -- FILE');
  const results = [];
  for (const scenario of parseScenarios(readJsonFile(filePath))) {
    results.push(await runScenario(scenario));
  }
  console.log(JSON.stringify(results, null, 2));
}

simulateFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
