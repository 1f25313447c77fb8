// Reads the plan checker's summary from standard input, and fails unless every job is at its minimum.

const assert = require('node:assert/strict');
const { json } = require('node:stream/consumers');

json(process.stdin).then((summary) => {
  console.log(JSON.stringify(summary));
  assert.equal(summary.atReferenceCount, summary.jobCount, 'atReferenceCount must equal jobCount.');
});
