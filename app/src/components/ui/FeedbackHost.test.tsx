import { field } from '@fmm/core';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { OnScreen } from '../../testing/OnScreen';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Button } from './Button';

const schema = field.shape({});

function Page() {
  const { toast, confirm } = useFeedback();
  const [open, setOpen] = useState(false);
  const ask = async () => toast((await confirm({ title: 'Delete it?', confirm: 'Yes' })) ? 'Deleted' : 'Kept');
  return (
    <>
      <Button label="Delete" onPress={ask} />
      <Button label="Edit" onPress={() => setOpen(true)} />
      {open && (
        <FormSheet
          title="Note"
          initial={{ note: '' }}
          schema={schema}
          onSave={jest.fn()}
          onClose={() => setOpen(false)}
        >
          <TextField name="note" label="Text" />
          <Button label="Copy" onPress={() => toast('Copied')} />
        </FormSheet>
      )}
    </>
  );
}

const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const backInSheet = () => act(async () => screen.getByTestId('modal').props.onRequestClose());

async function editInSheet() {
  await tap('Edit');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Text'), 'Loose hinge'));
}

beforeEach(() => render(<Page />, { wrapper: OnScreen }));

test('an edited sheet asks before it closes, with the keyboard out of the way', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await editInSheet();
  await tap('Close');
  expect(within(screen.getByTestId('modal')).getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).toBeNull();
  expect(dismiss).toHaveBeenCalled();
  await tap('Discard');
  expect(screen.queryByTestId('modal')).toBeNull();
});

test("Android's Back asks about an edited sheet, and a second Back returns to the text", async () => {
  await editInSheet();
  await backInSheet();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await backInSheet();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Loose hinge');
});

test("Android's Back answers no to a screen's question, and doesn't leave the screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('Delete');
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getByText('Kept')).toBeOnTheScreen();
});

test('a toast lies over an open sheet, and stays when that closes', async () => {
  await tap('Edit');
  await tap('Copy');
  expect(within(screen.getByTestId('modal')).getByText('Copied')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a sheet turns with the phone', async () => {
  await tap('Edit');
  expect(screen.getByTestId('modal').props.supportedOrientations).toContain('landscape');
});
