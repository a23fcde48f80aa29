import { setTimeZone } from './time';

test.each([
  ['Pacific/Auckland', 23],
  ['America/Los_Angeles', 3],
])('setTimeZone(%s) makes the local hour %i', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date().getHours()).toBe(expectedHour);
});
