import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { z } from 'zod';

import { renderComponent } from '@/test-support/render-component';
import { setOnline } from '@/test-support/render-screen';

import { Form } from './form';
import { TextField } from './text-field';

const schema = z.object({ title: z.string().min(1, 'Enter a title.') });

function ExampleForm({ onSubmit = jest.fn() }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { title: 'Walk' } });
  return (
    <Form form={form} submitLabel="Send" onSubmit={onSubmit}>
      <TextField control={form.control} name="title" label="Title" characterLimit={2000} />
    </Form>
  );
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Send' });
}

it('counts an emoji as one character and ignores surrounding spaces', () => {
  renderComponent(<ExampleForm />);

  fireEvent.changeText(screen.getByLabelText('Title'), ' Hi 🐶 ');

  expect(screen.getByText('4/2,000')).toBeOnTheScreen();
});

it('shows the error of an invalid field and focuses it', async () => {
  renderComponent(<ExampleForm />);
  fireEvent.changeText(screen.getByLabelText('Title'), '');

  await userEvent.press(getSubmitButton());

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

it('submits once on a double tap', async () => {
  const onSubmit = jest.fn();
  renderComponent(<ExampleForm onSubmit={onSubmit} />);

  await act(async () => {
    fireEvent.press(getSubmitButton());
    fireEvent.press(getSubmitButton());
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('submits the same input again after a rejected submission', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new Error());
  renderComponent(<ExampleForm onSubmit={onSubmit} />);
  await userEvent.press(getSubmitButton());
  await screen.findByRole('alert');

  await userEvent.press(getSubmitButton());

  expect(onSubmit).toHaveBeenNthCalledWith(2, { title: 'Walk' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('disables submit with a message while offline', () => {
  setOnline(false);

  renderComponent(<ExampleForm />);

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText('You can send this when you’re back online.')).toBeOnTheScreen();
});
