// Usage: npm run bench:features -- [NAME...]
// Runs the modules of dev/benchmarks/features on Node and on Hermes, and prints a Markdown table.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Measurement } from '../benchmarks/measurement';
import { runOnHermes } from '../hermes/runOnHermes';

const BENCHMARK_DIRECTORY = path.join(__dirname, '../benchmarks/features');

interface BenchmarkModule {
  run: () => Promise<Measurement[]>;
}

async function printBenchmark(name: string): Promise<void> {
  const modulePath = path.join(BENCHMARK_DIRECTORY, `${name}.ts`);
  const benchmark: BenchmarkModule = await import(modulePath);
  const nodeMeasurements = await benchmark.run();
  const hermesMeasurements = (await runOnHermes(modulePath, null)) as Measurement[];
  nodeMeasurements.forEach((measurement, index) => {
    const cells = [measurement.name, measurement.medianMs, hermesMeasurements[index].medianMs];
    console.log(`| ${cells.join(' | ')} |`);
  });
}

async function runBenchmarks(requestedNames: string[]): Promise<void> {
  const allNames = readdirSync(BENCHMARK_DIRECTORY).map((file) => path.basename(file, '.ts'));
  console.log('| Operation | Node, ms | Hermes, ms |\n| --- | ---: | ---: |');
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    await printBenchmark(name);
  }
}

void runBenchmarks(process.argv.slice(2));
