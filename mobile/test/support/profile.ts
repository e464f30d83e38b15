import { pressControl } from './renderApp';

/** Opens the Profile tab, then presses each of the named buttons. */
export async function openProfile(...buttonNames: (string | RegExp)[]) {
  await pressControl(/^Profile/, 'tab');
  for (const name of buttonNames) {
    await pressControl(name);
  }
}
