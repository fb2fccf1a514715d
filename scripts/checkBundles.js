// Checks the release bundles that `expo export --source-maps` wrote to dist/.
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const TOOLING_SOURCE =
  /^\/(dev|test|e2e|benchmarks)\/|\/node_modules\/(react-native-web|maplibre-gl|idb-keyval)\//;

/** @param {'ios' | 'android'} platform */
function checkBundle(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bytecode bundle`);
  const bundlePath = path.join(directory, bundleName);

  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/createApp.tsx'))
    throw new Error(
      `The ${platform} source map does not list /createApp.tsx, so TOOLING_SOURCE cannot match its paths`,
    );
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains tooling: ${toolingSources.join(', ')}`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${sources.length} modules, no tooling`,
  );
}

checkBundle('ios');
checkBundle('android');
