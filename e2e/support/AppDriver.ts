import { expect, type Page } from '@playwright/test';

/** Wednesday 13 January 2027, 9:15 in London. */
const DEFAULT_TIME = '2027-01-13T09:15:00Z';

type Role = Parameters<Page['getByRole']>[0];

export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly baseScenario: string,
  ) {}

  async openScenario(scenario: string, time = DEFAULT_TIME) {
    await this.page.clock.setSystemTime(time);
    await this.page.goto(`/?scenario=${this.baseScenario},${scenario}`);
    await this.page.getByText(/\w/).filter({ visible: true }).first().waitFor();
  }

  /** The last match is on the topmost screen. */
  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async tapControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).tap();
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.tapControl(name);
      await this.waitForAnimations();
    }
  }

  async openNewTask() {
    await this.tapControl('Add task');
    await expect(this.getControl('Title', 'textbox')).toBeFocused();
  }

  async fillField(name: string, text: string) {
    await this.getControl(name, 'textbox').fill(text);
  }

  async saveTask() {
    await this.tapControl('Save');
    await expect(this.page.getByTestId('task-sheet')).toHaveCount(0);
  }

  async chooseBackupFile(text: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl('Restore from backup');
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Resolves once ten consecutive frames have no DOM change, scroll or finite animation. */
  async waitForAnimations() {
    await this.page.evaluate(async () => {
      let idleFrameCount = 0;
      const resetCount = () => (idleFrameCount = 0);
      const observer = new MutationObserver(resetCount);
      observer.observe(document.body, { subtree: true, attributes: true, childList: true });
      document.addEventListener('scroll', resetCount, true);
      while (idleFrameCount++ < 10) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            (animation) =>
              animation.playState === 'running' &&
              animation.effect?.getTiming().iterations !== Infinity,
          );
        if (isAnimating) resetCount();
      }
      observer.disconnect();
      document.removeEventListener('scroll', resetCount, true);
    });
  }
}
