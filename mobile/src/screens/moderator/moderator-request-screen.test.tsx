import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildCatalogueRequest } from '@/test-support/catalogue-request-builders';
import { fillField, pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const DETAIL_ROUTE = 'GET /moderator/catalogue-requests/7';
const APPROVAL_ROUTE = 'POST /moderator/catalogue-requests/7/approve';

async function renderRequest(request = buildCatalogueRequest()) {
  mockApi(DETAIL_ROUTE, request);
  await renderScreen('ModeratorRequest', {
    params: { requestId: '7' },
    account: buildAccount({ role: 'moderator' }),
  });
  await screen.findByText('Requested changes');
}

async function approveRequest(): Promise<void> {
  await pressButton('Approve');
  await pressDialogButton('Approve');
}

it('shows a changed field before and after', async () => {
  await renderRequest();

  expect(screen.getByTestId('change-brand')).toHaveTextContent('BrandBeforeNorthpawAfterOakbarn');
});

it('warns about a field that was edited after the request', async () => {
  await renderRequest(buildCatalogueRequest({ conflictingFieldNames: ['brand'] }));

  expect(screen.getByText(/Approving replaces a newer edit of: Brand/)).toBeVisible();
});

it('requires a note for a rejection', async () => {
  await renderRequest();

  await pressButton('Decline');

  expect(await screen.findByText('Tell the member why you’re declining it.')).toBeVisible();
});

it('approves nothing when the confirmation is canceled', async () => {
  await renderRequest();

  await pressButton('Approve');
  await pressDialogButton('Cancel');

  expect(getRequests(APPROVAL_ROUTE)).toEqual([]);
});

it('approves the newer product version with the same note after a conflict', async () => {
  await renderRequest();
  mockApiError(APPROVAL_ROUTE, 409, 'EDIT_CONFLICT');
  mockApi(DETAIL_ROUTE, buildCatalogueRequest({ productVersion: 2 }));
  await fillField('Note to the member', 'Thanks!');
  await approveRequest();

  await pressButton('Load their version');
  await approveRequest();

  await waitFor(() =>
    expect(getRequests(APPROVAL_ROUTE)[1]?.body).toMatchObject({
      productVersion: 2,
      staffNote: 'Thanks!',
    }),
  );
});

it('shows the barcode field when its value is taken', async () => {
  await renderRequest();
  mockApiError(APPROVAL_ROUTE, 409, 'BARCODE_TAKEN', 'barcode');

  await approveRequest();

  expect(await screen.findByText('Another product already has this barcode.')).toBeVisible();
});

it('shows the decision of a moderator who decided first', async () => {
  await renderRequest();
  mockApiError(APPROVAL_ROUTE, 409, 'ALREADY_DECIDED');
  mockApi(DETAIL_ROUTE, buildCatalogueRequest({ status: 'rejected' }));

  await approveRequest();

  expect(await screen.findByText('A moderator has declined this request.')).toBeVisible();
});

it('keeps the typed note when another moderator decides first', async () => {
  await renderRequest();
  mockApiError(APPROVAL_ROUTE, 409, 'ALREADY_DECIDED');
  mockApi(DETAIL_ROUTE, buildCatalogueRequest({ status: 'rejected' }));
  await fillField('Note to the member', 'Thanks!');

  await approveRequest();

  await screen.findByText('A moderator has declined this request.');
  expect(screen.getByLabelText('Note to the member')).toHaveDisplayValue('Thanks!');
});
