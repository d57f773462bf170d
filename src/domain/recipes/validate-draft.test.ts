import { convertToDraft, createActionDraft, createEmptyDraft } from './recipe-draft';
import { recipeSchema } from './recipe-schema';
import { validateDraft } from './validate-draft';
import {
  createCatalog,
  createRecipe,
  FAN,
  LAMP,
  OUTLET,
  THERMOSTAT,
} from '../../../dev/testing/home-fixtures';

const CATALOG = createCatalog([LAMP, THERMOSTAT, FAN, { ...OUTLET, role: 'light' }]);
const CELSIUS = { tempUnit: 'C', decimalSeparator: '.' };
const DECIMAL_COMMA = { tempUnit: 'C', decimalSeparator: ',' };
const FAHRENHEIT = { tempUnit: 'F', decimalSeparator: '.' };
const LAMP_ROW = { deviceId: 'lamp', attribute: 'brightness', isOn: true, valueText: '5' };
const THERMOSTAT_ROW = { ...LAMP_ROW, deviceId: 'thermostat', attribute: 'targetTemp' };

function validateChanges(changes, format = CELSIUS) {
  return validateDraft(
    { ...createEmptyDraft(), name: 'Dim', actions: [LAMP_ROW], ...changes },
    CATALOG,
    format,
  );
}

const validateRow = (row, format) => validateChanges({ actions: [row] }, format);

describe('validateDraft', () => {
  it.each([' 40% ', '40 %', '040', '40.0', '４０', '٤٠'])(
    'reads the brightness "%s" as 40',
    (valueText) => {
      expect(validateRow({ ...LAMP_ROW, valueText }).value.actions[0].value).toBe(40);
    },
  );

  it.each([
    ['120', 'Brightness must be 0–100'],
    ['-1', 'Brightness must be 0–100'],
    ['99999999999999999999', 'Brightness must be 0–100'],
    ['40.5', 'Brightness must be a whole number'],
    ['', 'Brightness must be a number, 0–100'],
    ['4 0', 'Brightness must be a number, 0–100'],
  ])('rejects the brightness "%s"', (valueText, expectedMessage) => {
    expect(validateRow({ ...LAMP_ROW, valueText }).error.actions).toEqual([expectedMessage]);
  });

  it.each(['18,5', '18.5', '18,5°', ' 18,5 °C ', '18,5℃'])(
    'reads "%s" as 18.5 °C in a decimal-comma locale',
    (valueText) => {
      expect(
        validateRow({ ...THERMOSTAT_ROW, valueText }, DECIMAL_COMMA).value.actions[0].value,
      ).toBe(18.5);
    },
  );

  it.each([
    ['14.9', CELSIUS, 'Temperature must be 15–28 °C'],
    ['18', FAHRENHEIT, 'Temperature must be 59–82 °F'],
    ['83', FAHRENHEIT, 'Temperature must be 59–82 °F'],
    ['20 °F', CELSIUS, 'Temperature must be a number, 15–28 °C'],
  ])('rejects the temperature "%s" in the displayed unit', (valueText, format, expectedMessage) => {
    expect(validateRow({ ...THERMOSTAT_ROW, valueText }, format).error.actions).toEqual([
      expectedMessage,
    ]);
  });

  it('reopens each whole temperature from 59 to 82 °F as it was typed', () => {
    for (let fahrenheit = 59; fahrenheit <= 82; fahrenheit += 1) {
      const recipe = validateRow(
        { ...THERMOSTAT_ROW, valueText: `${fahrenheit}` },
        FAHRENHEIT,
      ).value;

      expect(recipeSchema.validate(recipe).error).toBeUndefined();
      expect(convertToDraft(recipe, FAHRENHEIT).actions[0].valueText).toBe(`${fahrenheit}`);
    }
  });

  it('stores a temperature in °C', () => {
    expect(
      validateRow({ ...THERMOSTAT_ROW, valueText: '68' }, FAHRENHEIT).value.actions,
    ).toMatchObject([{ value: 20, unit: 'fahrenheit' }]);
  });

  it('pairs a power-on with its level', () => {
    expect(validateRow({ ...LAMP_ROW, attribute: 'power' }).value.actions).toMatchObject([
      { attribute: 'power', value: 1 },
      { attribute: 'brightness', value: 5 },
    ]);
  });

  it.each([{ isOn: false }, { deviceId: 'outlet' }])(
    'needs no level for a power row with %j',
    (changes) => {
      expect(
        validateRow({ ...LAMP_ROW, attribute: 'power', valueText: '', ...changes }).value.actions,
      ).toHaveLength(1);
    },
  );

  it.each([
    [{ name: '  ' }, { name: 'Give the recipe a name' }],
    [{ name: 'x'.repeat(41) }, { name: 'Name must be 1–40 characters' }],
    [{ transitionSec: 901 }, { transitionSec: 'Transition must be 0–900 seconds' }],
    [{ actions: [] }, { actionList: 'Add at least one action' }],
    [
      { actions: [LAMP_ROW, LAMP_ROW] },
      { actions: [null, 'This device is already in the recipe'] },
    ],
    [
      { actions: [{ ...LAMP_ROW, deviceId: 'unknown' }] },
      { actions: ['A device was removed from Home'] },
    ],
  ])('puts the error for %j on its field', (changes, expectedErrors) => {
    expect(validateChanges(changes).error).toMatchObject(expectedErrors);
  });

  it('counts an emoji as one character of the trimmed name', () => {
    expect(validateChanges({ name: ` ${'🌙'.repeat(40)} ` }).value.name).toBe('🌙'.repeat(40));
  });

  it('accepts the default row of every device', () => {
    const actions = CATALOG.knownDevices.map((device) => createActionDraft(device, FAHRENHEIT));

    expect(validateChanges({ actions }, FAHRENHEIT).value.actions).toHaveLength(4);
  });

  it('saves a reopened recipe unchanged', () => {
    const recipe = createRecipe('awake', {
      'lamp.power': 1,
      'lamp.brightness': 10,
      'fan.power': 0,
      'thermostat.targetTemp': 18.5,
    });

    const result = validateDraft(convertToDraft(recipe, DECIMAL_COMMA), CATALOG, DECIMAL_COMMA);

    expect(recipe).toMatchObject(result.value);
  });
});
