const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's address is compiled into the web bundle, and the cache would otherwise keep an earlier one.
config.cacheVersion += [process.env.API_URL, process.env.WEB_API_URL].join('');

// Inline requires evaluate each module on first use, which keeps charts, forms and time zones out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Terser's fast mode: it still mangles names and removes whitespace, which is nearly all of the size reduction.
config.transformer.minifierConfig = { ...config.transformer.minifierConfig, compress: false };

module.exports = config;
