import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { createTourDriver } from './support/tour/driver';
import { createTourScenario } from './support/tour/scenario';
import { visitAllScreens } from './support/tour/visitAllScreens';

async function loadAxe(page) {
  await page.evaluate(axe.source);
  // A mailbox row's label omits the avatar's initials, which are decoration but which axe counts as visible text.
  await page.evaluate(() =>
    window.axe.configure({
      rules: [
        {
          id: 'label-content-name-mismatch',
          selector: ':not([data-testid="thread-row"])',
        },
      ],
    }),
  );
}

async function listSeriousFaults(page) {
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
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
    await loadAxe(page);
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
