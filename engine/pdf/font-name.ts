export interface FontName {
  family: string;
  bold: boolean;
  italic: boolean;
}

const STYLE_SUFFIX = /(?:[-, ]?(?:Bold|Italic|Oblique|Regular|MT|PS))+$/;

export function parseFontName(postScriptName: string): FontName {
  const name = postScriptName.replace(/^[A-Z]{6}\+/, '');
  return {
    family:
      name
        .replace(/[-,].*/, '')
        .replace(STYLE_SUFFIX, '')
        .replace(/(?<=[a-z])(?=[A-Z])/g, ' ') || 'Arial',
    bold: /bold|black|heavy|demi|CMBX/i.test(name),
    italic: /italic|oblique|-.*It|CMTI|CMMI/.test(name.replace(/Italic|Oblique/, 'italic')),
  };
}
