import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { buildProductDetail } from '@/test-support/product-builders';
import { renderScreen } from '@/test-support/render-screen';

const account = buildAccount({ role: 'moderator' });

it('creates a product', async () => {
  mockApi('POST /moderator/products', buildProductDetail());
  await renderScreen('ProductForm', { account });

  await fillField('Brand', 'Rompwick');
  await fillField('Product name', 'Ball');
  await userEvent.press(screen.getByRole('radio', { name: 'Toy' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dogs' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(getRequests('POST /moderator/products')[0]?.body).toMatchObject({
      brand: 'Rompwick',
      name: 'Ball',
      category: 'toy',
      species: 'dog',
      rawMaterials: [],
    }),
  );
});

it('hides the analysis fields for a toy', async () => {
  await renderScreen('ProductForm', { account });

  await userEvent.press(await screen.findByRole('radio', { name: 'Toy' }));

  expect(screen.queryByLabelText('Protein')).toBeNull();
});

it('keeps the typed values after an edit conflict', async () => {
  mockApi('GET /products/1', buildProductDetail());
  await renderScreen('ProductForm', { params: { productId: '1' }, account });
  await fillField('Brand', 'Oakbarn');
  mockApi('GET /products/1', buildProductDetail({ brand: 'Fernhill', version: 2 }));
  mockApiError('PUT /moderator/products/1', 409, 'EDIT_CONFLICT');

  await pressButton('Save');

  expect(await screen.findByText('Someone else changed this')).toBeVisible();
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Oakbarn');
});
