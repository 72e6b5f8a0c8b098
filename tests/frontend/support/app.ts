import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { createElement } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { onTestFinished } from 'vitest';
import '@/frontend/navigation/SignedIn';
import App from '../../../App';

configure({ asyncUtilTimeout: 15_000 });

/** Draws the whole app. */
export function openApp() {
  onTestFinished(cleanupAsync);
  return render(createElement(App));
}

export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

export const resumeApp = () =>
  act(async () => void DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' }));

/** Answers the rules in order with marks such as "OOX". */
export async function answerRules(marks: string) {
  for (const [index, mark] of [...marks].entries()) {
    const choices = await screen.findAllByRole('radio', { name: new RegExp(`^${mark},`) });
    fireEvent.press(choices[index]!);
  }
}

export async function checkFromHome(marks: string) {
  await press('Check now');
  await answerRules(marks);
  await press('Submit');
}
