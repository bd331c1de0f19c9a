import { render, screen } from '@testing-library/react-native';

import '@/lib/i18n/i18n';

import { AdSlot } from './ad-slot';

it('labels the placeholder as an ad', () => {
  render(<AdSlot />);

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});
