import { formatCone, formatConeTemperature, parseConeRange } from './cones';

function parseConeNames(text) {
  const range = parseConeRange(text);
  return range && [range.lowest.name, range.highest.name];
}

test('cone 06 and cone 6 are different temperatures', () => {
  expect(parseConeRange('06').highest.celsius).toBe(998);
  expect(parseConeRange('6').highest.celsius).toBe(1222);
});

test.each(['6', '^6', 'cone 6', ' CONE6 ', '∆6', 'Δ6', '△ 6', 'c/6'])(
  'reads %j as cone 6',
  text => {
    expect(parseConeNames(text)).toEqual(['6', '6']);
  },
);

test.each(['5-6', '5–6', '5 - 6', '5/6', '6-5', '^5-^6', 'cones 5 to 6'])(
  'reads %j as cones 5 to 6',
  text => {
    expect(parseConeNames(text)).toEqual(['5', '6']);
  },
);

test('orders a range by temperature, not by number', () => {
  expect(parseConeNames('04 to 06')).toEqual(['06', '04']);
});

test.each(['5.5', '5,5', '5½', '5 1/2'])('reads %j as cone 5.5', text => {
  expect(parseConeNames(text)).toEqual(['5.5', '5.5']);
});

test.each(['', null, 'raku', '15', '0', '1222', '6-', '-6', '5-6-7', '6 ish'])(
  'does not recognize %j',
  text => {
    expect(parseConeRange(text)).toBeNull();
  },
);

test.each([
  ['^06', 'Cone 06'],
  ['5-6', 'Cone 5–6'],
  [' pit fire ', 'pit fire'],
  [null, ''],
])('formats %j as %j', (text, expected) => {
  expect(formatCone(text)).toBe(expected);
});

test('gives the temperature of a range in both scales', () => {
  expect(formatConeTemperature(parseConeRange('5-6'))).toBe('1186–1222 °C · 2167–2232 °F');
});
