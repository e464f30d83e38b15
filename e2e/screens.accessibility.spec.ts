import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { createTourDriver } from './support/tour/driver';
import { createTourScenario } from './support/tour/scenario';
import { visitAllScreens } from './support/tour/visitAllScreens';

async function listSeriousFaults(page) {
  // Legacy mode saves opening a page for each run. It skips only cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no ${colorScheme} screen has a serious accessibility fault`, async ({
    createMember,
    openPhone,
    server,
  }) => {
    test.slow();
    const scenario = await createTourScenario(server, createMember);
    const page = await openPhone(scenario.user, {
      colorScheme,
      reducedMotion: 'reduce',
    });
    const faults = [];
    const driver = createTourDriver(page, 'en', async screenName => {
      for (const fault of await listSeriousFaults(page)) {
        faults.push({ screenName, ...fault });
      }
    });
    await visitAllScreens(driver, scenario);
    expect(faults).toEqual([]);
  });
}
