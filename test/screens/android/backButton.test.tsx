import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getButton, pressButton, queryButton, selectRadio } from '../appDriver';
import { openAccelerationForm } from '../calculatorDriver';
import { openNewPlot } from '../graphsDriver';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes a sheet and keeps the keypad', async () => {
  await openAccelerationForm({ Mass: '2' });
  await pressButton(/^Unit for mass/);
  await pressHardwareBack();
  expect(queryButton('Close')).toBeNull();
  expect(getButton('Backspace')).toBeOnTheScreen();
});

test('closes the keypad and keeps the screen', async () => {
  await openAccelerationForm({ Mass: '2' });
  await pressHardwareBack();
  expect(queryButton('Backspace')).toBeNull();
  expect(getButton('Change formula')).toBeOnTheScreen();
});

test('leaves the screen when nothing is open', async () => {
  await openAccelerationForm({});
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

test('asks before discarding the changes to a plot', async () => {
  await openNewPlot({});
  await selectRadio('Teal');
  await pressHardwareBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
