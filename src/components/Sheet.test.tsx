import { StackActions, useNavigation } from '@react-navigation/native';
import { act, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { Button } from './Button';
import { ChoiceSheet } from './ChoiceSheet';
import { MenuSheet } from './MenuSheet';
import { Sheet, type SheetProps } from './Sheet';
import { useDisclosure } from './useDisclosure';

async function openSheet(renderSheet = (props: SheetProps): ReactElement => <Sheet {...props} />) {
  function SheetScreen() {
    const { isOpen, open, close } = useDisclosure();
    return (
      <>
        <Button label="Open" onPress={open} />
        {renderSheet({ isOpen, onClose: close, title: 'Options' })}
      </>
    );
  }
  const { user } = await renderScreen(SheetScreen);
  await user.press(screen.getByRole('button', { name: 'Open' }));
  return user;
}

const queryHeading = () => screen.queryByRole('heading', { name: 'Options' });

it('closes with its Close button', async () => {
  const user = await openSheet();
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(queryHeading()).not.toBeOnTheScreen();
});

it('hides the screen behind it from TalkBack', async () => {
  await openSheet();
  const hiddenView = screen.UNSAFE_getByProps({ importantForAccessibility: 'no-hide-descendants', collapsable: false });
  expect(within(hiddenView).getByText('Open', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens again after closing', async () => {
  const user = await openSheet();
  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Open' }));
  expect(queryHeading()).toBeOnTheScreen();
});

it("closes with Android's back button, and consumes the press", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const handleBackPress = addListener.mock.lastCall?.[1];
  await act(async () => expect(handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));
  expect(queryHeading()).not.toBeOnTheScreen();
});

it('dismisses the keyboard, which would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('does not cover a screen that opens above its own', async () => {
  function LinkButton() {
    const navigation = useNavigation();
    return <Button label="Follow link" onPress={() => navigation.dispatch(StackActions.push('Previous'))} />;
  }
  const user = await openSheet((props) => (
    <Sheet {...props}>
      <LinkButton />
    </Sheet>
  ));
  await user.press(screen.getByRole('button', { name: 'Follow link' }));
  expect(screen.queryByText('Options', { includeHiddenElements: true })).toBeNull();
});

it('runs a menu item and closes', async () => {
  const onPress = jest.fn();
  const user = await openSheet((props) => (
    <MenuSheet {...props} items={[{ icon: 'flag', label: 'Report', onPress }]} />
  ));
  await user.press(screen.getByRole('button', { name: 'Report' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(queryHeading()).not.toBeOnTheScreen();
});

it('reports a choice and closes', async () => {
  const onChange = jest.fn();
  const options = [{ value: 'dark', label: 'Dark', icon: 'moon' }] as const;
  const user = await openSheet((props) => (
    <ChoiceSheet {...props} options={options} value="light" onChange={onChange} />
  ));
  await user.press(screen.getByRole('radio', { name: 'Dark', checked: false }));
  expect(onChange).toHaveBeenCalledWith('dark');
  expect(queryHeading()).not.toBeOnTheScreen();
});
