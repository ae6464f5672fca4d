import { render, screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

function renderDialog() {
  render(
    <Dialog title="Block Aino?" details={<Text>Quiz night</Text>} onClose={jest.fn()}>
      <Button label="Block" onPress={jest.fn()} />
    </Dialog>,
  );
  return within(screen.UNSAFE_getByType(ScrollView));
}

it('scrolls its details', () => {
  const scrollingContent = renderDialog();
  expect(scrollingContent.getByText('Quiz night')).toBeOnTheScreen();
});

it('keeps its controls outside the scrolling content', () => {
  const scrollingContent = renderDialog();
  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
  expect(scrollingContent.queryByRole('button')).toBeNull();
});

it('dismisses the keyboard, which would cover its controls', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderDialog();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
