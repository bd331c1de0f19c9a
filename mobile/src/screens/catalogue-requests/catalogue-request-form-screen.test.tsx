import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildCatalogueRequest, buildLabelValues } from '@/test-support/catalogue-request-builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import {
  buildProductDetail,
  buildProductPage,
  buildProductSummary,
} from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

const account = buildAccount();

async function renderCorrection() {
  await renderScreen('CatalogueRequestForm', {
    params: { type: 'correction', productId: '1' },
    account,
  });
}

beforeEach(() => {
  mockApi('GET /products/1', buildProductDetail());
  mockApi('POST /catalogue-requests', buildCatalogueRequest());
});

it('opens from a product without an ingredient list', async () => {
  mockApi('GET /products/1', buildProductDetail({ nutrition: null, rawMaterials: [] }));
  await renderScreen('Product', { params: { productId: '1' }, account });

  await pressButton('Add from the label');

  expect(await screen.findByLabelText('Ingredient list')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ params: { type: 'ingredient', productId: '1' } });
});

it('sends a correction with the values that filled the form', async () => {
  await renderCorrection();

  await fillField('Brand', 'Oakbarn');
  await pressButton('Send request');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('CatalogueRequests'));
  expect(getRequests('POST /catalogue-requests')[0]?.body).toEqual({
    ...buildLabelValues({ brand: 'Oakbarn', barcode: '' }),
    type: 'correction',
    productId: '1',
    originalFields: buildLabelValues(),
    photoUrls: [],
    memberNote: '',
  });
});

it('refuses an unchanged correction', async () => {
  await renderCorrection();

  await pressButton('Send request');

  expect(await screen.findByText('Change a field, or add a photo or a note.')).toBeVisible();
});

it('shows how a pasted label is split', async () => {
  mockApi('POST /label-splits', { rawMaterials: ['Duck (26,5%)', 'rice'] });
  await renderCorrection();

  await fillField('Ingredient list', 'Duck (26,5%), rice');

  expect(await screen.findByText('1. Duck (26,5%)')).toBeVisible();
});

it.each([
  ['barcode', /This isn’t a valid barcode/],
  ['brand', /Enter the brand, or a barcode/],
  ['analysis', /Use percentages/],
])('explains a refused %s', async (fieldName, expectedMessage) => {
  mockApiError('POST /catalogue-requests', 422, 'VALIDATION_FAILED', fieldName);
  await renderCorrection();

  await fillField('Protein', '99');
  await pressButton('Send request');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it.each([
  ['duck stew', 'Product name'],
  ['2 000000 000015', 'Barcode (optional)'],
])('prefills the search text "%s" as %s', async (query, label) => {
  await renderScreen('CatalogueRequestForm', { params: { type: 'newProduct', query }, account });

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(query);
});

it('asks for the product first when none is given', async () => {
  mockApi('GET /products', buildProductPage([buildProductSummary()]));
  await renderScreen('CatalogueRequestForm', { params: { type: 'ingredient' }, account });

  await pressButton(/Salmon & Sweet Potato Adult/);

  expect(await screen.findByLabelText('Ingredient list')).toHaveDisplayValue(
    'Salmon, Sweet potato',
  );
});

describe('draft', () => {
  beforeEach(async () => {
    await renderScreen('Product', { params: { productId: '1' }, account });
    await pressButton('Request correction');
    await fillField('Brand', 'Oakbarn');
    await pressButton('Close');
  });

  it('can be sent after the form is opened again', async () => {
    await pressButton('Request correction');
    await pressButton('Send request');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('CatalogueRequests'));
    expect(getRequests('POST /catalogue-requests')[0]?.body).toMatchObject({ brand: 'Oakbarn' });
  });

  it('shows how its restored label is split', async () => {
    mockApi('POST /label-splits', { rawMaterials: ['Duck', 'rice'] });
    await pressButton('Request correction');
    await fillField('Ingredient list', 'Duck, rice');
    await pressButton('Close');

    await pressButton('Request correction');

    expect(await screen.findByText('1. Duck')).toBeVisible();
  });

  it('requests only its own change after the product was edited', async () => {
    const { name } = buildProductDetail();
    mockApi('GET /products/1', buildProductDetail({ name: 'Renamed', version: 2 }));

    await pressButton('Request correction');
    await pressButton('Send request');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('CatalogueRequests'));
    expect(getRequests('POST /catalogue-requests')[0]?.body).toMatchObject({
      brand: 'Oakbarn',
      name,
      originalFields: { name },
    });
  });
});
