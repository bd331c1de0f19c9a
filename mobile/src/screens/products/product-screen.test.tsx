import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PetDetail, ProductDetail } from '@/lib/api/generated/types.gen';
import { buildAccount, buildPet } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi, mockApiError } from '@/test-support/mock-api';
import {
  buildNutrientRow,
  buildProductAllergen,
  buildProductDetail,
} from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

const NO_MATCH = { rawMaterial: null, rawMaterialIndex: null };
const EIGHT_RAW_MATERIALS = ['Salmon', 'Rice', 'Oats', 'Peas', 'Kelp', 'Salt', 'Zinc', 'Hen'];

/** Renders for a guest, or for a member who owns `pets`. */
async function renderProduct(overrides: Partial<ProductDetail> = {}, pets?: PetDetail[]) {
  mockApi('GET /products/1', buildProductDetail(overrides));
  mockApi('GET /pets', { items: pets });
  await renderScreen('Product', { params: { productId: '1' }, account: pets && buildAccount() });
  await screen.findByText('Ingredients in label order');
}

function renderNutrientRow(overrides: Parameters<typeof buildNutrientRow>[0]) {
  return renderProduct({
    aafcoProfiles: [
      { species: 'dog', lifeStage: 'adult', nutrientRows: [buildNutrientRow(overrides)] },
    ],
  });
}

it('loads the product on retry after a failure', async () => {
  mockApiError('GET /products/1', 500, 'INTERNAL_ERROR');
  await renderScreen('Product', { params: { productId: '1' } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('GET /products/1', buildProductDetail());

  await userEvent.press(retryButton);

  expect(await screen.findByText('26.7% DM')).toBeOnTheScreen();
});

describe('when the product does not exist', () => {
  beforeEach(async () => {
    mockApiError('GET /products/1', 404, 'NOT_FOUND');
    await renderScreen('Product', { params: { productId: '1' } });
    await screen.findByText('We can’t find this product');
  });

  it('offers no retry', () => {
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('leads to the catalogue', async () => {
    await pressButton('Browse products');

    expect(getCurrentRoute()?.name).toBe('Catalogue');
  });
});

it.each([
  ['dry', 'food-pack-dry'],
  ['wet', 'food-pack-wet'],
  [null, 'food-pack-unknown'],
] as const)('illustrates food form %s without a photo as %s', async (foodForm, expectedTestId) => {
  await renderProduct({ foodForm, imageUrls: [] });

  expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
});

describe('nutrition', () => {
  it('says that a value below the minimum can be deliberate', async () => {
    await renderNutrientRow({ dryMatterPercent: 17.97, verdict: 'below' });

    expect(screen.getByTestId('nutrient-protein')).toHaveTextContent(
      /Below17\.97% DM.*low on purpose/,
    );
  });

  it('shows above the maximum in place of meets', async () => {
    await renderNutrientRow({
      nutrient: 'calcium',
      dryMatterPercent: 2.9,
      maximumPercent: 2.5,
      exceedsMaximum: true,
    });

    expect(screen.getByTestId('nutrient-calcium')).toHaveTextContent(
      /^CalciumAbove the maximum2\.90% DMAAFCO maximum 2\.5%/,
    );
  });

  it('switches between profiles when the label states no life stage', async () => {
    await renderProduct({
      lifeStage: null,
      aafcoProfiles: [
        { species: 'dog', lifeStage: 'adult', nutrientRows: [buildNutrientRow()] },
        {
          species: 'dog',
          lifeStage: 'growth',
          nutrientRows: [buildNutrientRow({ minimumPercent: 22.5 })],
        },
      ],
    });

    await userEvent.press(screen.getByRole('radio', { name: 'Puppy' }));

    expect(screen.getByText('AAFCO minimum 22.5%')).toBeOnTheScreen();
  });

  it('marks carbohydrate and calculated energy as estimates', async () => {
    await renderProduct();

    expect(screen.getByText('Carbs about 46%')).toBeOnTheScreen();
    expect(screen.getByText('About 3,465 kcal per kg')).toBeOnTheScreen();
  });

  it('shows the label values of a snack with a note', async () => {
    await renderProduct({ category: 'snack', aafcoProfiles: [] });

    expect(screen.getByText('Not meant to be a full diet')).toBeOnTheScreen();
    expect(screen.getByText('24%')).toBeOnTheScreen();
  });

  it('has no nutrition section for a toy', async () => {
    await renderProduct({ category: 'toy', nutrition: null, aafcoProfiles: [] });

    expect(screen.queryByText('Guaranteed analysis')).not.toBeOnTheScreen();
  });
});

describe('raw materials', () => {
  it('opens the glossary entry of a raw material', async () => {
    await renderProduct();

    await userEvent.press(screen.getByText('Named fish'));

    expect(screen.getByText('An oily fish.')).toBeOnTheScreen();
  });

  it('shows the seventh raw material only after expansion', async () => {
    await renderProduct({ rawMaterials: EIGHT_RAW_MATERIALS });
    expect(screen.queryByText('Zinc')).not.toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'All 8' }));

    expect(screen.getByText('Zinc')).toBeOnTheScreen();
  });

  it('keeps an avoided raw material visible in the collapsed list', async () => {
    const allergens = [buildProductAllergen({ rawMaterial: 'Hen', rawMaterialIndex: 7 })];

    await renderProduct({ rawMaterials: EIGHT_RAW_MATERIALS, allergens }, [
      buildPet({ avoidedAllergens: ['chicken'] }),
    ]);

    expect(await screen.findByText('Hen')).toBeOnTheScreen();
  });
});

describe('for the selected pet', () => {
  it.each([
    ['contains', {}, 'Contains chicken, which Mochi avoids'],
    ['mayContain', {}, 'May contain chicken, which Mochi avoids'],
    ['notListed', NO_MATCH, 'No chicken listed'],
    ['unknown', NO_MATCH, 'We can’t check this for chicken'],
  ] as const)('describes the allergen status %s', async (status, match, expectedTitle) => {
    const allergens = [buildProductAllergen({ status, ...match })];

    await renderProduct({ allergens }, [buildPet({ avoidedAllergens: ['chicken'] })]);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('quotes at most 100 characters of the matching raw material', async () => {
    const allergens = [buildProductAllergen({ rawMaterial: 'x'.repeat(1000) })];

    await renderProduct({ allergens }, [buildPet({ avoidedAllergens: ['chicken'] })]);

    expect(await screen.findByText(`Ingredient 3 is “${'x'.repeat(100)}…”.`)).toBeOnTheScreen();
  });

  it('warns about the species after switching to a cat', async () => {
    await renderProduct({}, [buildPet(), buildPet({ id: '2', name: 'Nabi', species: 'cat' })]);

    await userEvent.press(await screen.findByRole('radio', { name: 'Nabi' }));

    expect(screen.getByText('Made for dogs, and Nabi is a cat')).toBeOnTheScreen();
  });

  it.each([
    ['About 182 g a day for Mochi', { gramsPerDay: 182, kcalPerDay: 630 }],
    ['Its protein or fat is below the minimum.', { reason: 'belowMinimum' }],
    ['Add Mochi’s weight to see a daily portion.', { reason: 'missingWeight' }],
  ])('shows "%s" in the portion row', async (expectedText, portion) => {
    mockApi('GET /products/1/portion', {
      gramsPerDay: null,
      kcalPerDay: null,
      reason: null,
      ...portion,
    });

    await renderProduct({}, [buildPet()]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('loads a failed portion when its row is pressed', async () => {
    mockApiError('GET /products/1/portion', 500, 'INTERNAL_ERROR');
    await renderProduct({}, [buildPet()]);
    const failedRow = await screen.findByText('We couldn’t load Mochi’s daily portion');
    mockApi('GET /products/1/portion', { gramsPerDay: 182, kcalPerDay: 630, reason: null });

    await userEvent.press(failedRow);

    expect(await screen.findByText('About 182 g a day for Mochi')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('opens Sign-in for a guest', async () => {
    await renderProduct();

    await userEvent.press(screen.getByRole('button', { name: 'Save product' }));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
  });

  it('shows the product as saved while the request is pending', async () => {
    mockApi('PUT /saved-products/1', () => new Promise(() => {}));
    await renderProduct({}, []);

    await userEvent.press(screen.getByRole('button', { name: 'Save product' }));

    expect(await screen.findByLabelText('Remove from saved products')).toBeOnTheScreen();
  });

  it('reverts to unsaved when the request fails', async () => {
    mockApiError('PUT /saved-products/1', 500, 'INTERNAL_ERROR');
    await renderProduct({}, []);

    await userEvent.press(screen.getByRole('button', { name: 'Save product' }));

    await screen.findByText(/Something went wrong/);
    expect(await screen.findByLabelText('Save product')).toBeOnTheScreen();
  });
});
