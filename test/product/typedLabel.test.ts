import * as fc from 'fast-check';
import { getNutriments } from '../../src/utils/productFields';
import { createLabelFormValues, parseLabelForm, type LabelFormValues } from '../../src/utils/typedLabel/labelForm';
import { formatAmountInput, parseAmount } from '../../src/utils/typedLabel/parseAmount';
import { buildProduct } from '../fakes/buildProduct';

function parseFields(fields: Partial<LabelFormValues>) {
  return parseLabelForm({ ...createLabelFormValues(undefined, '100g', '.'), ...fields });
}

describe('parseAmount', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 12 g ', 12],
    ['12G', 12],
    ['12 gr.', 12],
    ['<0.5', 0.5],
    ['< 0,5\u00a0g', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['0', 0],
    ['0,125', 0.125],
    ['350 mg', 0.35],
    ['１．５', 1.5],
  ])('reads %j as %d g', (input, value) => {
    expect(parseAmount(input, 'g')).toEqual({ kind: 'valid', value });
  });

  test.each([
    '375',
    '375 kcal',
    '1569 kJ',
    '1 569 kJ',
    '1569 kJ / 375 kcal',
    '1.569kJ/375kcal',
    '1569 kJ (375 kcal)',
    '375 kcal (1569 kJ)',
  ])('reads %j as 375 kcal', (input) => {
    expect(parseAmount(input, 'kcal')).toEqual({ kind: 'valid', value: 375 });
  });

  test.each([
    ['1,250', 'ambiguousSeparator'],
    ['1.250 mg', 'ambiguousSeparator'],
    ['1,2,3', 'notANumber'],
    ['1 5', 'notANumber'],
    ['-1', 'notANumber'],
    ['>5', 'notANumber'],
    ['1-2', 'notANumber'],
    ['1e2', 'notANumber'],
    ['1½', 'notANumber'],
    ['trace', 'notANumber'],
    ['12 kcal', 'wrongUnit'],
    ['2 constructor', 'wrongUnit'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseAmount(input, 'g')).toEqual({ kind: 'invalid', error });
  });

  test('reads back every stored value that the form displays', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 100_000 }), fc.constantFrom('.', ','), (milligrams, separator) => {
        const value = milligrams / 1000;
        expect(parseAmount(formatAmountInput(value, separator), 'g')).toEqual({ kind: 'valid', value });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('parseLabelForm', () => {
  test('an empty form has no label', () => {
    expect(parseFields({ ingredientsText: ' \n', salt: ' ' })).toEqual({ kind: 'valid', label: undefined });
  });

  test('an empty field keeps the fetched value and a typed zero replaces it', () => {
    const label = { nutriments: { sugars: 0 }, nutritionBasis: '100g' as const };
    expect(parseFields({ sugars: '0' })).toStrictEqual({ kind: 'valid', label });
    expect(getNutriments(buildProduct({ userLabel: label }))).toMatchObject({ sugars: 0, salt: 0.1 });
  });

  test.each([
    [{ sugars: '101' }, { sugars: 'tooManyGrams' }],
    [{ energyKcal: '1569' }, { energyKcal: 'tooMuchEnergy' }],
    [{ fat: '3', satFat: '3,1' }, { satFat: 'exceedsFat' }],
    [{ fat: '50', sugars: '60' }, { sugars: 'exceedsTotal' }],
    [{ ingredientsText: 'a'.repeat(6001) }, { ingredientsText: 'tooLong' }],
    [{ ingredientsText: '?? -' }, { ingredientsText: 'noIngredients' }],
    [
      { salt: 'x', fibre: '1,000' },
      { salt: 'notANumber', fibre: 'ambiguousSeparator' },
    ],
  ])('case %# reports the error on its field', (fields, errors) => {
    expect(parseFields(fields)).toEqual({ kind: 'invalid', errors });
  });

  test.each(['น้ำตาล', 'سكر', '砂糖'])('accepts the ingredient list %s', (ingredientsText) => {
    expect(parseFields({ ingredientsText })).toEqual({ kind: 'valid', label: { ingredientsText, nutriments: {} } });
  });
});
