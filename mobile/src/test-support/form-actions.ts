import { fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(name: string): Promise<void> {
  const dialog = await screen.findByTestId('confirm-dialog');
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function addPhoto(): Promise<void> {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

export async function pickDate(label: string, date: Date): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', date);
}
