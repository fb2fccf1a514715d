// The data, fonts and native libraries that reach the app without an npm package of their own.
const { readFileSync } = require('node:fs');
const path = require('node:path');

/** @param {string} filePath Relative to node_modules. */
function readPackageFile(filePath) {
  return readFileSync(path.join(__dirname, '../node_modules', filePath), 'utf8');
}

/** TypeScript's license file is the unmodified Apache License 2.0. */
const APACHE_LICENSE = readPackageFile('typescript/LICENSE.txt');

const NON_PACKAGE_NOTICES = [
  {
    id: 'GeoNames',
    license: 'CC-BY-4.0',
    text: `The names and positions of towns are from GeoNames (https://www.geonames.org), filtered
      and converted for this app. They are licensed under Creative Commons Attribution 4.0
      (https://creativecommons.org/licenses/by/4.0/) and come without warranty.`,
  },
  {
    id: 'Natural Earth',
    license: 'Public domain',
    text: 'Land, borders, lakes and rivers are from Natural Earth (https://www.naturalearthdata.com).',
  },
  {
    id: 'Inter',
    license: 'OFL-1.1',
    text: readPackageFile('@expo-google-fonts/inter/LICENSE_FONT'),
  },
  { id: 'Material Icons', license: 'Apache-2.0', text: `By Google.\n\n${APACHE_LICENSE}` },
  // From the podspecs and Gradle files in node_modules. Only podspecs there state a license.
  {
    id: 'Native libraries',
    license: 'Various',
    text: `The packages in this list link these libraries on iOS or Android.

      MIT: fast_float, fmt, Hermes, Yoga.

      Boost Software License: Boost.

      Apache 2.0: Folly.

      Under the terms that their publishers distribute with them: Android Image Cropper,
      AndroidSVG, AndroidX, Apache Commons Codec and IO, Brotli, double-conversion, fbjni, Firebase
      Messaging, Fresco, Glide and its plugins, glog, Google Play services Location, Kotlin, libavif,
      MapLibre Native, Material Components, OkHttp, Okio, Pika, SDWebImage and its coders,
      ShortcutBadger, SoLoader, zstd-kmp.

      ${APACHE_LICENSE}`,
  },
];

module.exports = { NON_PACKAGE_NOTICES };
