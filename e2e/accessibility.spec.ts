import AxeBuilder from '@axe-core/playwright';
import { signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { everyScreen, openScreen } from './support/tour';

test.use({ demo: true });

for (const colorScheme of ['light', 'dark']) {
  test(`every screen passes the automated accessibility check, ${colorScheme}`, async ({ page, server }) => {
    test.setTimeout(600_000);
    await page.emulateMedia({ colorScheme });
    const problems = [];
    for (const { account, paths } of await everyScreen(server)) {
      await page.goto('/');
      await page.evaluate(() => localStorage.clear());
      if (account) await signIn(page, account);
      for (const path of paths) {
        await openScreen(page, path);
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
          .analyze();
        problems.push(
          ...violations.map(
            ({ id, nodes }) => `${path}: ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
          ),
        );
      }
    }
    expect(problems).toEqual([]);
  });
}
