const { resolver } = require('jest-expo/android/jest-preset');
const { isLeftOut } = require('../../leftOut');

const resolve = require(resolver);
const BUILD = { platform: 'android', dev: true };
const EMPTY = require.resolve('./emptyModule.js');

/** Jest names only the importer's folder, so each file there loses what its index loses. */
module.exports = (name, options) =>
  isLeftOut(`${options.basedir}/index.js`, name, BUILD) ? EMPTY : resolve(name, options);
