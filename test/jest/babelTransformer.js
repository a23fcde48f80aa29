// babel-jest with a cheaper cache key for node_modules. The default key loads the Babel
// configuration for every file, and differs between two checkouts of the same commit.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const babelJest = require('babel-jest');

const toolchainHash = createHash('sha1')
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .update(readFileSync(require.resolve('../../babel.config.js')))
  .digest('hex');

function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey(source, path, options) {
      const relativePath = relative(options.config.rootDir, path);
      if (!relativePath.startsWith('node_modules')) {
        return transformer.getCacheKey(source, path, options);
      }
      return createHash('sha1')
        .update(JSON.stringify([toolchainHash, babelOptions, relativePath]))
        .update(source)
        .digest('hex');
    },
  };
}

module.exports = { createTransformer };
