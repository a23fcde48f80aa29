import { foldSearchText } from '../../utils/text';
import { resolveMaterial } from '../materials/materialCatalog';
import { OXIDES } from '../materials/oxides';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** These identify a material that has no built-in analysis. */
const MATERIAL_WORDS = createWordSet(`
  alumina ash barium bentonite borate borax carb carbide carbonate chrome clay cmc cobalt copper
  cryolite dioxide dolomite epk feldspar felspar ferro fireclay flint fluorspar frit fritte granite
  grog gum ilmenite iron kaolin lithium magnesium manganese mason neph nepheline nickel nitrate
  ochre ox oxide pigment quartz rutile sand silica silicate slip spar spodumene stain stone
  strontium sulfate sulphate syenite talc tin titanium umber veegum whiting wollastonite zinc zircon`);

/** No material name has one of these. */
const SENTENCE_WORDS = createWordSet(`
  about add added after are at be but by can for from gives glaze has have i if in instead is it
  makes my on recipe replace replaced should sub substitute test than that the then this to too
  try until up use used using version was we when will with you`);

/** These mark a note unless a material word is present too, as in `fire clay`. */
const NOTE_WORDS = createWordSet(`
  ago apply atmosphere author batch bisque brush celsius coat coats coe color colour comments cone
  cones cool cost date day days deg degrees density dip expansion fire fired firing gravity hold
  hour hours hr hrs id kegel kiln layers likes loi makes mesh min mins minutes mix mm name note notes
  orton oxidation page ph posted price ramp rating ratio reduction sec seconds segment sg sieve soak
  source step surface temp temperature thick thickness updated wasser water year yield
  january february march april may june july august september october november december`);

const COLOR_WORDS = createWordSet(`
  amber black blue brown celadon cream gray green grey honey orange pink purple red tan teal tenmoku
  turquoise violet white yellow`);

const FORMULA_WORDS = createWordSet(`${OXIDES.join(' ').toLowerCase()} knao r2o ro r2o3 si al`);

/** What follows the number in `1222 C`, `100 C/hr` and `5 x 20`, or precedes it in `v 2`. */
const NOTE_ABBREVIATION = /^[cfvx](?:$|[ /])/i;
const MAX_NAME_WORD_COUNT = 8;

/** Returns the folded words of `text` that are outside parentheses. */
function splitWords(text: string): string[] {
  return foldSearchText(text.replace(/\([^()]*\)/g, ' ')).match(/[\p{L}\d]+/gu) ?? [];
}

function hasWordOf(words: ReadonlySet<string>, text: string): boolean {
  return splitWords(text).some(word => words.has(word));
}

export function mentionsMaterial(text: string): boolean {
  return hasWordOf(MATERIAL_WORDS, text) || resolveMaterial(text) !== undefined;
}

export function isSentence(text: string): boolean {
  return hasWordOf(SENTENCE_WORDS, text);
}

/** False for a sentence, a firing note or a link. True for any other short text. */
export function canBeMaterialName(text: string): boolean {
  if (resolveMaterial(text)) return true;
  if (!/\p{L}/u.test(text) || /[°@^∆Δ]|\/\/|www\./.test(text)) return false;
  if (isSentence(text) || splitWords(text).length > MAX_NAME_WORD_COUNT) return false;
  return mentionsMaterial(text) || !(hasWordOf(NOTE_WORDS, text) || NOTE_ABBREVIATION.test(text));
}

export function findColorWord(text: string): string | undefined {
  return splitWords(text.replace(/[()]/g, ' ')).find(word => COLOR_WORDS.has(word));
}

/** True for a label of an oxide analysis, such as `Al2O3` or `Si:Al`. */
export function isFormulaName(text: string): boolean {
  return hasWordOf(FORMULA_WORDS, text) && !hasWordOf(MATERIAL_WORDS, text);
}
