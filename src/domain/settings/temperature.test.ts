import { convertDeltaToDisplayUnit, convertToCelsius, convertToDisplayUnit } from './temperature';

it.each([
  [15, 59],
  [20, 68],
])('converts %d °C to %d °F', (celsius, fahrenheit) => {
  expect(convertToDisplayUnit(celsius, 'F')).toBeCloseTo(fahrenheit);
});

it('keeps each whole value from 59 to 82 °F through storage in °C', () => {
  for (let fahrenheit = 59; fahrenheit <= 82; fahrenheit += 1) {
    expect(convertToDisplayUnit(convertToCelsius(fahrenheit, 'F'), 'F')).toBeCloseTo(fahrenheit, 9);
  }
});

it('converts a difference without the 32 °F offset', () => {
  expect(convertDeltaToDisplayUnit(0.5, 'F')).toBeCloseTo(0.9);
});
