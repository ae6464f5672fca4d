import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';
import { Chip } from './Chip';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SettingsRow';

const listener = jest.fn();

it("includes a button's cost in its name", () => {
  render(<Button label="Unlock for" coinAmount={10} onPress={listener} />);
  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock for 10 coins');
});

it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press on a button with %j', async (state) => {
  render(<Button label="Save" onPress={listener} {...state} />);
  await userEvent.press(screen.getByRole('button', { disabled: true }));
  expect(listener).not.toHaveBeenCalled();
});

it('exposes the selection of a chip', () => {
  render(<Chip label="Coffee" role="checkbox" isSelected onPress={listener} />);
  expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeChecked();
});

it('does not present a chip without onPress as a control', () => {
  render(<Chip label="Coffee" />);
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('reports the pressed segment', async () => {
  const options = [
    { value: 'nearby', label: 'Nearby' },
    { value: 'joined', label: 'Joined' },
  ];
  render(<SegmentedControl label="Events" options={options} value="nearby" onChange={listener} />);
  await userEvent.press(screen.getByRole('radio', { checked: false }));
  expect(listener).toHaveBeenCalledWith('joined');
});

it('toggles a switch row', async () => {
  render(<SwitchRow icon="eye" label="Show me" isOn onChange={listener} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Show me', checked: true }));
  expect(listener).toHaveBeenCalledWith(false);
});
