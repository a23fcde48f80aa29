// Writes the notices that Settings shows. Run it after changing the dependencies in package.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/licenses/notices.json';

const ASSET_NOTICES = [
  ['Fraunces', 'OFL-1.1', 'assets/fonts/Fraunces-LICENSE.txt'],
  ['Plus Jakarta Sans', 'OFL-1.1', 'assets/fonts/PlusJakartaSans-LICENSE.txt'],
  ['glazecalc-catalog', 'MIT', 'assets/licenses/glazecalc-catalog.txt'],
  ['ceramic-chemistry-visualization', 'MIT', 'assets/licenses/ceramic-chemistry-visualization.txt'],
];

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function readNoticeText(path) {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageNotice(name) {
  const directory = `node_modules/${name}`;
  const { license } = readJson(`${directory}/package.json`);
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readNoticeText(`${directory}/${fileName}`)
    : `Released under the ${license} licence.`;
  return { name, license, text };
}

const notices = [
  ...ASSET_NOTICES.map(([name, license, path]) => ({ name, license, text: readNoticeText(path) })),
  ...Object.keys(readJson('package.json').dependencies).map(readPackageNotice),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
