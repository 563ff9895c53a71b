import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getButton, pressButton, queryButton } from '../appDriver';
import { openAccelerationForm } from '../calculatorDriver';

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
