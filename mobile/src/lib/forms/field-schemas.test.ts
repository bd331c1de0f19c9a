import { buildDecimalSchema, buildTextSchema } from './field-schemas';

describe('buildTextSchema', () => {
  it.each([
    ['🐶🐶🐶', true],
    ['e\u0301e\u0301e\u0301', true],
    ['🐶', false],
    [' a ', false],
    ['abcd', false],
  ])('for 2 to 3 code points, validates %j as %s', (text, isValid) => {
    expect(buildTextSchema(2, 3).safeParse(text).success).toBe(isValid);
  });
});

describe('buildDecimalSchema', () => {
  const schema = buildDecimalSchema(0, 100);

  it.each([
    ['4,5', 4.5],
    [' .80 ', 0.8],
    ['0', 0],
    [' ', null],
  ])('parses %j as %s', (text, expectedValue) => {
    expect(schema.parse(text)).toBe(expectedValue);
  });

  it.each(['1.2.3', '1e1', '0x10', '-1', '5 kg', '100.1'])('refuses %j', (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe('Enter a number from 0 to 100.');
  });
});
