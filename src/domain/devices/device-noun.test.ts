import { getDeviceNoun } from './device-noun';
import { createCatalog, LAMP } from '../../../dev/testing/home-fixtures';

/** The noun for lights with `names`, in a home that has one more light. */
function getNoun(names) {
  const catalog = createCatalog([LAMP, ...names.map((name) => ({ ...LAMP, id: name, name }))]);
  return getDeviceNoun(catalog.knownDevices.slice(1), 'light', catalog);
}

it.each(['Floor lamp', 'Floor Lamp'])('writes "%s" as a common noun', (name) => {
  expect(getNoun([name])).toEqual({ article: 'the', text: 'floor lamp' });
});

it.each(['Anna’s lamp', 'Hue Go', 'IKEA lamp', 'Lamp 2', '床头灯'])(
  'keeps "%s" as typed',
  (name) => {
    expect(getNoun([name])).toEqual({ article: null, text: name });
  },
);

it('names two devices', () => {
  expect(getNoun(['Floor lamp', 'Desk light']).text).toBe('floor lamp and desk light');
});

it('counts three or more devices', () => {
  expect(getNoun(['A', 'B', 'C'])).toEqual({ article: null, text: '3 lights' });
});
