import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/lib/i18n/i18n';

import { DatePicker } from './date-picker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

const initialDate = new Date(2020, 0, 6);
const maximumDate = new Date(2026, 0, 1);
const onConfirm = jest.fn();

beforeEach(() => {
  render(
    <DatePicker
      title="Birth date"
      mode="date"
      initialDate={initialDate}
      maximumDate={maximumDate}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
});

it('opens the native modal at the initial date', () => {
  expect(screen.root.props).toMatchObject({
    modal: true,
    open: true,
    mode: 'date',
    date: initialDate,
    maximumDate,
    confirmText: 'Done',
  });
});

it('reports the confirmed date', () => {
  fireEvent(screen.root, 'confirm', maximumDate);

  expect(onConfirm).toHaveBeenCalledWith(maximumDate);
});
