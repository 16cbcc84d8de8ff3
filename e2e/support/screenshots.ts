import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DEMO_EMAIL } from '../../dev/fakes/devIdentity';
import { test as base, createApi, expect } from './fixtures';

/** Resolves once two consecutive frames are equal. Reanimated's animations are not CSS ones. */
async function waitUntilStable(page: Page) {
  const maxFrameCount = 6;
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < maxFrameCount; frameCount++) {
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

/** Resolves once the screen's skeleton has faded in. */
export async function waitForSkeleton(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCSS('opacity', '1');
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** The browser test fixtures, with the demo business as `owner`. */
export const test = base.extend<{ saveScreenshot: (name: string) => Promise<void> }>({
  owner: async ({ simulator, serverUrl }, use) => {
    const session = await simulator.createSession(DEMO_EMAIL);
    const { data: account } = await createApi(serverUrl, session.token).GET('/account');
    if (!account?.phoneNumber) {
      throw new Error(`the demo account ${DEMO_EMAIL} has no phoneNumber`);
    }
    await use({
      ...session,
      email: DEMO_EMAIL,
      e164: account.phoneNumber.e164,
    });
  },

  /** Writes `screenshots/<project>/<name>.png`. With AXE=1 it also checks accessibility. */
  saveScreenshot: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.mouse.move(0, 0);
      await waitUntilStable(page);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      if (process.env.AXE) {
        expect.soft(await listSeriousViolations(page), name).toEqual([]);
      }
    }),
});

export { expect };
