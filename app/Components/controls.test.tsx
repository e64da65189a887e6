import { fireEvent, render, screen } from '@testing-library/react-native';
import Users from 'lucide-react-native/icons/users';

import { Button } from './Button';
import { CheckboxRow } from './ChoiceRow';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { SwitchRow } from './Switch';
import { TextField } from './TextField';

it('Button ignores a press while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('IconButton includes its badge count in its label', () => {
  render(<IconButton icon={Users} label="Social" badgeCount={12} onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Social, 12 new');
});

it('SwitchRow reports the opposite value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Strict Mode" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Strict Mode' }));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('CheckboxRow exposes its state', () => {
  render(<CheckboxRow title="Video" isChecked onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Video' })).toBeChecked();
});

it('SegmentedControl reports the pressed option', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
  ];
  render(<SegmentedControl label="View" options={options} value="day" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));

  expect(onChange).toHaveBeenCalledWith('week');
});

describe('Stepper', () => {
  const props = { label: 'duration', valueText: '', min: 5, max: 60, step: 15 };

  it('clamps a step to max', () => {
    const onChange = jest.fn();
    render(<Stepper {...props} value={50} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase duration' }));

    expect(onChange).toHaveBeenCalledWith(60);
  });

  it('disables the decrease button at min', () => {
    render(<Stepper {...props} value={5} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease duration' })).toBeDisabled();
  });
});

it('TextField shows its error as an alert in place of its hint', () => {
  render(<TextField label="Title" hint="Up to 80 characters" error="Enter a title" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
});

it('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search apps" value="ma" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it.each([
  [0.625, 63],
  [1.4, 100],
  [NaN, 0],
])('ProgressBar reports progress %d as %d percent', (progress, expectedPercent) => {
  render(<ProgressBar label="Granted" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});
