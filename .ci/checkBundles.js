// Fails if a phone bundle in the given export directory was built from any file in dev/.

const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const exportDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
