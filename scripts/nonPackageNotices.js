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
  {
    id: 'Native libraries',
    license: 'Various',
    text: `The packages in this list link these libraries on iOS or Android.

      BSD 2-Clause: MapLibre Native, libavif.

      BSD 3-Clause: double-conversion, glog, libwebp.

      BSD, MIT and Apache 2.0: Glide.

      Boost Software License: Boost.

      MIT: fmt, Fresco, Hermes, SDWebImage, Yoga.

      Apache 2.0: Android Image Cropper, AndroidSVG, AndroidX, Firebase Messaging, Folly, Kotlin,
      Material Components, Media3, OkHttp, ShortcutBadger.

      ${APACHE_LICENSE}`,
  },
];

module.exports = { NON_PACKAGE_NOTICES };
