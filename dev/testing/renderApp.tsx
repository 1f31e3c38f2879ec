// Renders the whole app, with its navigator and real stores, under Jest's iOS and Android presets.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppRoot } from '../../App';
import type { TestPhone } from './testTeam';

// The first render of a screen loads its modules, which exceeds the default timeout of one second.
configure({ asyncUtilTimeout: 30_000 });

/** Runs `action` and commits every render that it and its promises cause. */
export const runAndSettle = (action: () => unknown = () => {}): Promise<void> =>
  act(async () => {
    await action();
    await flushPromises();
  });

/** Resolves once the first screen is mounted. `phone` comes from `createTestTeam().phone` or `bootPhone`. */
export async function renderApp(phone: TestPhone): Promise<void> {
  render(<AppRoot stores={phone.stores} onRetry={() => {}} />);
  await screen.findAllByText(/./);
  await runAndSettle();
}

/** Presses the control whose accessibility label or text is `name`. Of several matches, it takes the topmost. */
export async function press(name: string | RegExp): Promise<void> {
  const control = screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
  if (control) await runAndSettle(() => fireEvent.press(control));
}

/** Replaces the text of the input whose accessibility label is `label`. */
export const enterText = (label: string | RegExp, text: string): Promise<void> =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
