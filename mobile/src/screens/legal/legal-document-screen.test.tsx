import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

it.each([
  ['Terms of service', 'Settings', 'terms'],
  ['Privacy policy', 'Settings', 'privacy'],
  ['Terms of service', 'SignIn', 'terms'],
  ['Privacy policy', 'SignIn', 'privacy'],
] as const)('opens %s for a guest from %s', async (title, routeName, documentType) => {
  mockApi(`GET /legal-documents/${documentType}`, {
    title,
    updatedOn: '2026-03-04',
    summary: 'In short.',
    sections: [{ heading: 'Your account', paragraphs: ['You can delete it.'] }],
  });
  await renderScreen(routeName);
  await pressButton(title);

  expect(await screen.findByText('You can delete it.')).toBeOnTheScreen();
});
