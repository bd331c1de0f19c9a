import { buildLabelValues } from '@/test-support/catalogue-request-builders';

import { buildProductFormSchema, buildProductFormValues } from './product-form-schema';

it.each([
  ['3,650', 3650],
  ['3.650', 3650],
  ['950,5', 950.5],
  ['', null],
])('parses the energy "%s" as %s', (kcalPerKg, expectedValue) => {
  const values = { ...buildProductFormValues(buildLabelValues()), kcalPerKg };

  expect(buildProductFormSchema().parse(values).kcalPerKg).toBe(expectedValue);
});

it('distinguishes a zero nutrient from a missing one', () => {
  const label = buildLabelValues();
  const values = buildProductFormValues({ ...label, analysis: { ...label.analysis, fiber: 0 } });

  expect(buildProductFormSchema().parse(values).analysis).toMatchObject({
    fiber: 0,
    calcium: null,
  });
});
