export interface FontName {
  /** Empty where the name is only a serial number, such as `F1`. */
  family: string;
  bold: boolean;
  italic: boolean;
  monospace: boolean;
}

const SUBSET_PREFIX = /^(?:[A-Z]{6}\+|CIDFont\+|\*)+/;
const ENCODING_SUFFIX = /(?:-\d{4,})?(?:-(?:Identity|Uni[A-Z]|GBK|90ms|KSC|ETen).*)?$/;
const SERIAL_NAME = /^(?:[A-Z]|TT|Font|MSTT|TTE|T3Font|Unnamed|Generic)[-_]?(?:[\dA-Fa-f]*\d[\w-]*)?$|^$/;
const STYLE_WORDS = /(?:[ _]?(?:Semi|Demi|Extra)?(?:[Bb]old|Italic|Oblique|Regular)|PS|MT)+$/;
/** Weights and widths that are families of their own in Office, as in Calibri Light and Arial Narrow. */
const FAMILY_VARIANT = /^(?:Light|Narrow|Black|Gothic|Mincho|PGothic|PMincho|UIGothic)/;
const BOLD =
  /bold|black|heavy|demi|[-,](?:\w*bd|blk|hv|medi(?!um)|sb|W[6-9])|^(?:CM|EC|SF)\w*?(?:BX|B\d|SX)/i;
const ITALIC =
  /[Ii]talic|[Oo]bli|[Kk]ursiv|[Ss]lant|[-,]\w*Ita?l?(?![a-z])|^(?:CM|EC|SF)\w*?(?:TI|MI|SL|SI|ITT|BI)\d/;
const MONOSPACE =
  /mono(?!type)|courier|consol|menlo|monaco|nimbusmon|(?:source|fira|cascadia) ?code|anonymous|^(?:CM|EC|SF)\w?TT/i;

/** Names that spacing out the capitals would get wrong, and the Chinese, Japanese and Korean names of Office's fonts. */
const KNOWN_FAMILIES: [RegExp, string][] = [
  [/^N?SimSun|^宋体|^新宋体/, 'SimSun'],
  [/^SimHei|^黑体/, 'SimHei'],
  [/^KaiTi|^楷体/, 'KaiTi'],
  [/^FangSong|^仿宋/, 'FangSong'],
  [/^DengXian|^等线/, 'DengXian'],
  [/^Microsoft ?YaHei|^微软雅黑/, 'Microsoft YaHei'],
  [/^Microsoft ?JhengHei/, 'Microsoft JhengHei'],
  [/^PMingLiU/, 'PMingLiU'],
  [/^MingLiU/, 'MingLiU'],
  [/^GillSansMT/, 'Gill Sans MT'],
];

/** Reads a PostScript font name, such as `ABCDEF+TimesNewRomanPS-BoldItalicMT`. */
export function parseFontName(postScriptName: string): FontName {
  const name = postScriptName.replace(SUBSET_PREFIX, '').replace(ENCODING_SUFFIX, '');
  return {
    family: SERIAL_NAME.test(name) ? '' : familyOf(name),
    bold: BOLD.test(name),
    italic: ITALIC.test(name),
    monospace: MONOSPACE.test(name),
  };
}

function familyOf(name: string): string {
  const known = KNOWN_FAMILIES.find(([pattern]) => pattern.test(name));
  if (known) return known[1];
  const [stem = '', suffix = ''] = name.split(/[-,]/);
  const variant = FAMILY_VARIANT.exec(suffix)?.[0] ?? '';
  const family = stem
    .replace(STYLE_WORDS, '')
    .replace(/(?<=[a-z])(?=[A-Z]|\d$)/g, ' ')
    .replace('Deja Vu', 'DejaVu');
  return `${family} ${variant}`.trim();
}
