import { isBuiltInName } from '../materials/materialCatalog';
import { normalizeTableLines } from './tables';
import { hasAmount, isOnlyAmounts, splitIntoTokens } from './tokens';
import { mentionsMaterial } from './vocabulary';

export interface SourceLine {
  /** As pasted, for messages and `ignoredLines`. */
  original: string;
  /** Without bullets or markup, and with one tab in place of each separator between cells. */
  text: string;
}

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER = /[\0\u00ad\u200b-\u200f\u2060\ufeff]/g;
/** The fraction in `33½`, `33 1/2` or `½`. */
const FRACTION = /(?:(?<=\d) )?[¼½¾]|(?<=\b\d{1,2}) (?:1\/[24]|3\/4)\b/g;

/** Quote marks, bullets, Markdown headings and list numbers. `+`, `.4` and `#6 Tile` remain. */
const LINE_PREFIX = /^(?:[^\p{L}\d+.,#(^∆]|#{1,6} |\d{1,2}[.)]\s|[.,](?!\d))+/u;
/** `Silica-30`. `OM-4` has the same form, so the name must be a known one. */
const HYPHENATED_AMOUNT = /^(.{1,40}\S)-(?=[\d.,]+%?$)/;
const CELL_SEPARATOR = /[._·]{2,}|(?:\. ){2,}\.?|-{2,}|(?<=\s)[-–—](?=\s)|[–—](?<!\d.)|[=→]/g;

export function splitSourceLines(text: string): SourceLine[] {
  const originals = text
    .replace(INVISIBLE_CHARACTER, '')
    .split(LINE_BREAK)
    .filter(line => /[\p{L}\d]/u.test(line));
  const lines = normalizeTableLines(originals.map(normalizeCharacters)).map((line, index) => ({
    original: originals[index]?.trim() ?? '',
    text: normalizeSeparators(line),
  }));
  return joinStackedLines(lines);
}

function normalizeCharacters(line: string): string {
  return line
    .replace(FRACTION, convertFraction)
    .replace(/[™®]/g, '')
    .replaceAll('➕', '+')
    .normalize('NFKC')
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/\*\*|`/g, '')
    .replace(/(?<=\d)’(?=\d)/g, "'")
    .replace(/ +/g, ' ');
}

/** Returns the decimals of `fraction`, such as `.5`. */
function convertFraction(fraction: string): string {
  const [numerator, denominator] = fraction.normalize('NFKC').split(/[/⁄]/);
  return String(Number(numerator) / Number(denominator)).slice(1);
}

function normalizeSeparators(line: string): string {
  return line
    .replace(LINE_PREFIX, '')
    .replace(/(?<=\.\.)\.(?=\d)/g, ' ')
    .replace(CELL_SEPARATOR, '\t')
    .replace(/(?<=[\p{L})%]),(?=\S)|,(?=\p{L})|%(?=\p{L})/gu, '$& ')
    .replace(HYPHENATED_AMOUNT, (match, name: string) =>
      isBuiltInName(name) ? `${name}\t` : match,
    )
    .replace(/\s+/g, whitespace => (whitespace.includes('\t') ? '\t' : ' '))
    .trim();
}

/** A table copied from a phone's browser has each cell on a line of its own. This rejoins its rows. */
function joinStackedLines(lines: SourceLine[]): SourceLine[] {
  const tokenLines = lines.map(line => splitIntoTokens(line.text));
  const isAmountLine = tokenLines.map(isOnlyAmounts);
  const amountLineCount = isAmountLine.filter(Boolean).length;
  const rowLineCount = tokenLines.filter(hasAmount).length - amountLineCount;
  if (amountLineCount < 2 || amountLineCount <= rowLineCount) return lines;

  const isMaterialLine = (index: number): boolean => mentionsMaterial(lines[index]?.text ?? '');
  const isAmountFirst =
    !isMaterialLine(isAmountLine.indexOf(true) - 1) &&
    isMaterialLine(isAmountLine.lastIndexOf(true) + 1);

  const rows: SourceLine[] = [];
  lines.forEach((line, index) => {
    const row = isAmountLine[isAmountFirst ? index - 1 : index] ? rows.pop() : undefined;
    rows.push(
      row
        ? { original: `${row.original} ${line.original}`, text: `${row.text}\t${line.text}` }
        : line,
    );
  });
  return rows;
}
