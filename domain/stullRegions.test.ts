import { classifyStullPoint } from './stullRegions';

test.each([
  [2, 0.9, 'unfused'],
  [2.5, 0.7, 'matte'],
  [3.2, 0.7, 'semiMatte'],
  [4, 0.45, 'glossy'],
  [6, 0.3, 'underfired'],
])('SiO2 %d with Al2O3 %d is %s', (silica, alumina, surface) => {
  expect(classifyStullPoint([silica, alumina])?.surface).toBe(surface);
});

test('the crazed region overlaps the glossy one', () => {
  expect(classifyStullPoint([2, 0.25])).toEqual({ surface: 'glossy', isCrazed: true });
});

test('a point outside the tested area has no reading', () => {
  expect(classifyStullPoint([4, 1.2])).toBeNull();
});
