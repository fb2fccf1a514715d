// Writes the licenses of everything that the app ships to assets/notices.json.
const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const sortBy = require('lodash/sortBy');
const uniqBy = require('lodash/uniqBy');

const { NON_PACKAGE_NOTICES } = require('./nonPackageNotices');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_FILE = /^(licen[cs]e|copying|notice)/i;

/** Build tools that runtime packages declare as dependencies. None of them is in the app. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$)/,
  /^@(jest|tailwindcss|types)\//,
  /^@react-native\/(babel|codegen|community-cli|gradle|metro)/,
  /^(babel-|jest-|lightningcss|metro|react-devtools)/,
  /^(chalk|commander|expo-modules-autolinking|glob|hermes-compiler|tinyglobby|ws|xml2js|yargs)$/,
];

function readManifest(packageDirectory) {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name, dependentDirectory) {
  const packageDirectory = path.join(dependentDirectory, 'node_modules', name);
  if (existsSync(packageDirectory)) return packageDirectory;
  if (dependentDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(dependentDirectory));
}

function listRuntimePackageDirectories() {
  const directories = new Set([ROOT_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** The lines and rules of license files are 80 columns long, which is wider than a phone. */
function unwrapParagraphs(text) {
  const paragraphs = text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageNotice(packageDirectory) {
  const { name, license = 'See text', author } = readManifest(packageDirectory);
  const licenseTexts = readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE.test(fileName))
    .map((fileName) => readFileSync(path.join(packageDirectory, fileName), 'utf8'));
  if (licenseTexts.length === 0) {
    licenseTexts.push(
      `By ${author?.name ?? author ?? 'its authors'}, under the ${license} license.`,
    );
  }
  const paragraphs = [`Source: https://www.npmjs.com/package/${name}`, ...licenseTexts];
  return { id: name, license, text: paragraphs.join('\n\n') };
}

const packageNotices = uniqBy(listRuntimePackageDirectories().map(readPackageNotice), 'id');
const notices = [...NON_PACKAGE_NOTICES, ...sortBy(packageNotices, 'id')].map((notice) => ({
  ...notice,
  text: unwrapParagraphs(notice.text),
}));
writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/notices.json'),
  `${JSON.stringify(notices, null, 2)}\n`,
);
console.log(`Wrote ${notices.length} notices`);
