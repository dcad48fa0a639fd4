import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
const RULE = '='.repeat(79);

const readText = (path) => readFileSync(path, 'utf8').replaceAll('\r', '').trim();
const manifestOf = (dir) => JSON.parse(readText(join(dir, 'package.json')));

/** As Node finds a package, whatever its `exports` hide. */
function locate(name, from) {
  const dir = join(from, 'node_modules', name);
  if (existsSync(dir)) return realpathSync(dir);
  if (from === dirname(from)) throw new Error(`${name} is not installed.`);
  return locate(name, dirname(from));
}

/** The folders given, and those of all that they depend on. */
function withDependencies(dirs) {
  const found = new Set(dirs);
  for (const dir of found) {
    const { dependencies = {}, optionalDependencies = {} } = manifestOf(dir);
    for (const name of Object.keys(dependencies)) if (!(name in optionalDependencies)) found.add(locate(name, dir));
  }
  return [...found];
}

function noticeOf(dir) {
  const { name, version, license, licenses, author } = manifestOf(dir);
  const declared = [license ?? licenses ?? []].flat().map((each) => each.type ?? each);
  const texts = readdirSync(dir, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map((entry) => readText(join(dir, entry.name)));
  const isLicensed = declared.length + texts.length > 0 && !declared.includes('UNLICENSED');
  const holder = author ? `By ${author.name ?? author}. ` : '';
  const text =
    texts.join('\n\n') ||
    `${holder}Under the licence ${declared.join(' or ')}, whose text is at https://spdx.org/licenses.`;
  return { title: `${name} ${version}`, text, isLicensed };
}

/** The notices of `works`, then of every package that the `projects` or `also` need. Throws if one has no licence. */
export function noticesFor({ root, projects, also = [], works = {} }) {
  const starts = [...projects.map((project) => join(root, project)), ...also.map((name) => locate(name, root))];
  const notices = withDependencies(starts)
    .filter((dir) => dir.includes('node_modules'))
    .map(noticeOf);
  const unlicensed = notices.filter(({ isLicensed }) => !isLicensed).map(({ title }) => title);
  if (unlicensed.length > 0)
    throw new Error(`These packages have no licence, so they cannot be shipped: ${unlicensed.join(', ')}`);

  const titlesByText = new Map(
    Object.entries(works).map(([title, path]) => [readText(join(root, path)), new Set([title])]),
  );
  for (const { title, text } of notices.sort((a, b) => a.title.localeCompare(b.title, 'en')))
    titlesByText.set(text, (titlesByText.get(text) ?? new Set()).add(title));
  const sections = [...titlesByText].map(([text, titles]) => [RULE, ...titles, RULE, '', text, ''].join('\n'));
  return ['Tasmee includes, or is built with, the works below. Each remains under its own terms.\n', ...sections].join(
    '\n',
  );
}
