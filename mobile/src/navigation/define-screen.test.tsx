import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation/navigation-ref';
import { buildAccount } from '@/test-support/builders';
import { buildPost, mockPostThread } from '@/test-support/community-builders';
import { fillField } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

async function openPost(postId: string, title: string): Promise<void> {
  await act(async () => navigationRef.navigate('Post', { postId }));
  await screen.findByRole('heading', { name: title });
}

it('resets the open screen when a link changes its path parameter', async () => {
  mockPostThread();
  mockApi('GET /posts/8', buildPost({ id: '8', title: 'Bath day' }));
  await renderScreen('Post', { params: { postId: '7' }, account: buildAccount() });
  await screen.findByRole('heading', { name: 'Morning walk' });
  await openPost('8', 'Bath day');
  await fillField('Comment', 'So clean');

  await openPost('7', 'Morning walk');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});
