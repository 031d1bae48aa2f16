// Writes test/fixtures/version<n>/ for the current schema version.
const { join } = require('node:path');

process.chdir(join(__dirname, '../..'));
require('@babel/register')({ envName: 'test' });

require('../../test/fixtures/writeFixtures')
  .writeFixtures()
  .then(directory => process.stdout.write(`Wrote ${directory}\n`));
