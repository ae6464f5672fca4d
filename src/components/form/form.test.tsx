import { yupResolver } from '@hookform/resolvers/yup';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { createTextSchema } from '@/lib/validation';
import { confirmPicker, getPickerProps } from '@test/fakes/FakeDateTimePicker';
import { renderScreen } from '@test/renderScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollBody } from '../ScrollBody';
import { DateTimeField } from './DateTimeField';
import { TextField } from './TextField';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const resolver = yupResolver(object({ title: createTextSchema(5) }));

function FormScreen() {
  const { control, formState } = useForm({ resolver, mode: 'onTouched', defaultValues: { title: '' } });
  const [date, setDate] = useState('');
  useDiscardConfirmation(formState.isDirty);
  return (
    <Screen>
      <ScreenHeader title="New event" />
      <ScrollBody>
        <TextField control={control} name="title" label="Title" characterLimit={5} />
        <DateTimeField mode="date" label="Day" value={date} initialPickerValue="2027-01-14" onChange={setDate} />
      </ScrollBody>
    </Screen>
  );
}

async function renderEditedForm(title: string) {
  const view = await renderScreen(FormScreen);
  await view.user.paste(screen.getByLabelText('Title'), title);
  return view;
}

it('counts characters near the limit', async () => {
  await renderEditedForm('Tea😀');
  expect(await screen.findByText('4/5')).toBeOnTheScreen();
});

it('keeps text beyond the limit and shows the error', async () => {
  await renderEditedForm('Coffee');
  expect(await screen.findByRole('alert', { name: 'Use at most 5 characters' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coffee');
});

it('opens the picker of an empty date field at initialPickerValue', async () => {
  const { user } = await renderScreen(FormScreen);
  await user.press(screen.getByRole('button', { name: 'Day: Choose a date' }));
  expect(getPickerProps().initialValue).toBe('2027-01-14');
});

it('shows the picked date', async () => {
  const { user } = await renderScreen(FormScreen);
  await user.press(screen.getByRole('button', { name: 'Day: Choose a date' }));
  await confirmPicker('2027-01-23');
  expect(screen.getByRole('button', { name: 'Day: Sat 23 Jan 2027' })).toBeOnTheScreen();
});

it('leaves an unedited form without asking', async () => {
  const { user, hasGoneBack } = await renderScreen(FormScreen);
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(hasGoneBack()).toBe(true);
});

it.each([
  { answer: 'Discard', expected: true },
  { answer: 'Keep editing', expected: false },
])('leaves an edited form after $answer: $expected', async ({ answer, expected }) => {
  const { user, hasGoneBack } = await renderEditedForm('Tea');
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: answer }));
  expect(hasGoneBack()).toBe(expected);
});
