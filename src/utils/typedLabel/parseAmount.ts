export type AmountUnit = 'g' | 'kcal';

export type AmountError = 'notANumber' | 'ambiguousSeparator' | 'wrongUnit';

type ParsedAmount = { kind: 'empty' } | { kind: 'valid'; value: number } | { kind: 'invalid'; error: AmountError };

const KILOJOULES_PER_KILOCALORIE = 4.184;

/** For each target unit, the number of each accepted unit that it equals. */
const UNIT_DIVISORS: Record<AmountUnit, Map<string, number>> = {
  g: new Map(Object.entries({ g: 1, gr: 1, gram: 1, grams: 1, mg: 1000 })),
  kcal: new Map(Object.entries({ kcal: 1, cal: 1, calories: 1, kj: KILOJOULES_PER_KILOCALORIE })),
};

const AMOUNT = /^[<≤~≈]? ?(\d+(?:[.,]\d*)?|[.,]\d+) ?(?:([a-zμ]+)\.?)?$/;
/** "1,250" is 1.25 or 1250, depending on the writer's locale. */
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPACED_THOUSANDS = /^(\d) (\d{3})/;
/** The kJ figure of "1569 kJ / 375 kcal" or of "375 kcal / 1569 kJ". */
const REDUNDANT_KILOJOULES = /^[\d., ]{1,9}kj[ /(]+|[/(] ?[\d., ]{1,9}kj\)?$|\)$/g;

/** Parses an amount as a pack prints it and converts it to `unit`. "<0.5" is read as its upper bound. */
export function parseAmount(input: string, unit: AmountUnit): ParsedAmount {
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (text === '') return { kind: 'empty' };

  const amountText = text.includes('kcal') ? text.replace(REDUNDANT_KILOJOULES, '').trim() : text;
  const [, digits, typedUnit = unit] = AMOUNT.exec(amountText.replace(SPACED_THOUSANDS, '$1$2')) ?? [];
  if (digits === undefined) return { kind: 'invalid', error: 'notANumber' };
  if (AMBIGUOUS_NUMBER.test(digits)) return { kind: 'invalid', error: 'ambiguousSeparator' };

  const divisor = UNIT_DIVISORS[unit].get(typedUnit);
  if (divisor === undefined) return { kind: 'invalid', error: 'wrongUnit' };
  const value = Number(digits.replace(',', '.')) / divisor;
  return { kind: 'valid', value: typedUnit === 'kj' ? Math.round(value) : value };
}

/** Formats `value` as text that `parseAmount` reads back as the same value. */
export function formatAmountInput(value: number, decimalSeparator: string): string {
  const digits = String(Number(value.toFixed(6)));
  return (AMBIGUOUS_NUMBER.test(digits) ? `${digits}0` : digits).replace('.', decimalSeparator);
}
