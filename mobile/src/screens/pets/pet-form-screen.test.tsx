import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setWeightUnit } from '@/lib/pets/weight';
import { buildAccount, buildPet } from '@/test-support/builders';
import { addPhoto, fillField, pickDate, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import {
  getCurrentRoute,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  setOnline,
} from '@/test-support/render-screen';
import { testDependencies } from '@/test-support/test-dependencies';

const account = buildAccount();

beforeEach(() => {
  setWeightUnit('kg');
  mockApi('GET /pets', { items: [buildPet()] });
  mockApi('POST /pets', buildPet({ id: '2', name: 'Bo' }));
  mockApi('PUT /pets/1', buildPet());
  mockApi('GET /breeds', {
    items: [
      { id: '10', species: 'dog', name: 'Shiba Inu' },
      { id: '11', species: 'dog', name: 'Bichon Frisé' },
      { id: '12', species: 'dog', name: 'Mixed' },
    ],
  });
});

async function renderFilledForm() {
  await renderScreen('PetForm', { account });
  await fillField('Name', ' Bo ');
  await pressButton(/^Breed,/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Shiba Inu' }));
  await pickDate('Birth date', new Date(2020, 0, 6));
}

async function renderEditForm() {
  await renderScreen('PetForm', { params: { petId: '1' }, account });
}

async function saveEdits() {
  await pressButton('Save');
  await screen.findByText('Mochi’s details are saved.');
  return getRequests('PUT /pets/1')[0]?.body;
}

describe('adding a pet', () => {
  it('sends the entered details', async () => {
    await renderFilledForm();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Chicken' }));
    await pressButton('Add pet');

    await screen.findByText('Welcome, Bo!');
    expect(getRequests('POST /pets')[0]?.body).toEqual({
      name: 'Bo',
      species: 'dog',
      breedId: '10',
      birthDate: '2020-01-06',
      weightKg: null,
      neutered: false,
      avoidedAllergens: ['chicken'],
      photoUrl: null,
    });
  });

  it('shows an error at each missing field', async () => {
    await renderScreen('PetForm', { account });
    await pressButton('Add pet');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText(/^Choose a breed\. /)).toBeOnTheScreen();
    expect(screen.getByText(/^Choose a birth date\. /)).toBeOnTheScreen();
  });

  it('refuses a birth date in the future', async () => {
    await renderFilledForm();
    await pickDate('Birth date', new Date(2999, 0, 1));
    await pressButton('Add pet');

    expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  it('finds a breed without its accent, in any word order', async () => {
    await renderScreen('PetForm', { account });
    await pressButton(/^Breed,/);
    await fillField('Search breeds', 'frise BICH');

    expect(await screen.findByRole('radio', { name: 'Bichon Frisé' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Shiba Inu' })).not.toBeOnTheScreen();
  });

  it('lists Mixed first', async () => {
    await renderScreen('PetForm', { account });
    await pressButton(/^Breed,/);

    const [firstBreed] = await screen.findAllByRole('radio', { name: /Shiba|Bichon|Mixed/ });
    expect(firstBreed).toHaveTextContent('Mixed');
  });

  it('clears the breed when the species changes', async () => {
    await renderFilledForm();
    await userEvent.press(screen.getByRole('radio', { name: 'Cat' }));

    expect(screen.getByRole('button', { name: 'Breed, Choose a breed' })).toBeOnTheScreen();
  });

  it('submits once on a double tap', async () => {
    await renderFilledForm();
    const submitButton = screen.getByRole('button', { name: 'Add pet' });
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    await screen.findByText('Welcome, Bo!');
    expect(getRequests('POST /pets')).toHaveLength(1);
  });

  it('explains the pet limit', async () => {
    mockApiError('POST /pets', 409, 'PET_LIMIT_REACHED');
    await renderFilledForm();
    await pressButton('Add pet');

    expect(await screen.findByText(/^You can have up to 20 pets/)).toBeOnTheScreen();
  });

  it('disables submit while offline', async () => {
    await renderScreen('PetForm', { account });
    setOnline(false);

    expect(screen.getByRole('button', { name: 'Add pet' })).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    await renderScreen('PetForm', { account });
    await fillField('Name', 'Bo');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a pet', () => {
  it('accepts a weight with a decimal comma', async () => {
    await renderEditForm();
    await fillField('Weight', '9,5');

    expect(await saveEdits()).toMatchObject({ weightKg: 9.5 });
  });

  it('converts a weight in pounds to kilograms', async () => {
    setWeightUnit('lb');
    await renderEditForm();
    await fillField('Weight', '20');

    expect(await saveEdits()).toMatchObject({ weightKg: 9.072 });
  });

  it('closes after a confirmed deletion', async () => {
    mockApi('DELETE /pets/1');
    await renderEditForm();
    await pressButton('Remove Mochi');
    await pressButton('Remove');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
    expect(getRequests('DELETE /pets/1')).toHaveLength(1);
  });

  it('reports a pet that the member does not have', async () => {
    await renderScreen('PetForm', { params: { petId: '99' }, account });

    expect(await screen.findByText('We can’t find this pet')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  it('requests no permission until a source is chosen', async () => {
    await renderEditForm();
    await pressButton('Add photo');

    expect(testDependencies.photoPicker.requestPermission).not.toHaveBeenCalled();
  });

  it('is sent as the URL of its upload', async () => {
    mockApi('POST /media', { url: '/media/mochi.jpg' });
    await renderEditForm();
    await addPhoto();

    expect(await saveEdits()).toMatchObject({ photoUrl: '/media/mochi.jpg' });
  });

  it('is included when Save is pressed while it is still being resized', async () => {
    mockApi('POST /media', { url: '/media/mochi.jpg' });
    let finishPick = () => {};
    testDependencies.photoPicker.pickPhotos.mockReturnValueOnce(
      new Promise((resolve) => {
        finishPick = () => resolve(['file:///cache/large.jpg']);
      }),
    );
    await renderEditForm();
    await addPhoto();
    await pressButton('Save');
    finishPick();

    await screen.findByText('Mochi’s details are saved.');
    expect(getRequests('PUT /pets/1')[0]?.body).toMatchObject({ photoUrl: '/media/mochi.jpg' });
  });

  it('offers the system settings when access is denied', async () => {
    testDependencies.photoPicker.requestPermission.mockResolvedValueOnce(false);
    await renderEditForm();
    await addPhoto();
    await pressButton('Open Settings');

    expect(testDependencies.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('does not block the form when access is denied', async () => {
    testDependencies.photoPicker.requestPermission.mockResolvedValueOnce(false);
    await renderEditForm();
    await addPhoto();

    expect(await saveEdits()).toMatchObject({ photoUrl: null });
  });

  it('blocks the save while its upload fails', async () => {
    mockNetworkError('POST /media');
    await renderEditForm();
    await addPhoto();
    await screen.findByText('A photo didn’t upload');
    await pressButton('Save');

    await screen.findByRole('alert', { name: /^We can’t reach Sniffwell/ });
    expect(getRequests('PUT /pets/1')).toEqual([]);
  });

  it('uploads again on retry', async () => {
    mockNetworkError('POST /media');
    await renderEditForm();
    await addPhoto();
    await pressButton('Retry upload');

    await waitFor(() => expect(getRequests('POST /media')).toHaveLength(2));
  });
});
