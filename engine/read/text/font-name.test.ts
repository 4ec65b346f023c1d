import { expect, test } from 'vitest';
import { parseFontName } from './font-name';

test.each([
  ['ABCDEF+TimesNewRomanPS-BoldItalicMT', 'Times New Roman', 'bold italic'],
  ['Arial,Bold', 'Arial', 'bold'],
  ['*Arial-4313-Identity-H', 'Arial', ''],
  ['Calibri-Light', 'Calibri Light', ''],
  ['MS-Mincho', 'MS Mincho', ''],
  ['MalgunGothicBold', 'Malgun Gothic', 'bold'],
  ['MyriadPro-SemiboldIt', 'Myriad Pro', 'bold italic'],
  ['HelveticaNeueLTStd-BdCn', 'Helvetica Neue LTStd', 'bold'],
  ['NimbusRomNo9L-Medi', 'Nimbus Rom No9L', 'bold'],
  ['Lato-Medium', 'Lato', ''],
  ['CMBX12', 'CMBX12', 'bold'],
  ['CMTI10', 'CMTI10', 'italic'],
  ['CMR10', 'CMR10', ''],
  ['CMEX10', 'CMEX10', ''],
  ['CourierNewPSMT', 'Courier New', 'monospace'],
  ['宋体,Bold-GBKp-EUC-H', 'SimSun', 'bold'],
  ['CIDFont+F1', '', ''],
])('%s is %s %s', (name, expected, traits) => {
  const { family, ...flags } = parseFontName(name);
  const set = Object.entries(flags).flatMap(([flag, isSet]) => (isSet ? flag : []));
  expect([family, set.join(' ')]).toEqual([expected, traits]);
});
