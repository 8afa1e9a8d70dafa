// Metro's progress bar uses this, and Node 20 lacks it.
require('promise.withresolvers/auto');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
