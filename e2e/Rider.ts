import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

const WEDNESDAY_MORNING = '2026-10-07T08:00+01:00';

/** As slow as a thumb, since two quicker taps in one spot count as one. */
const TAP_MILLISECONDS = 350;

/** Uses the app by what a rider sees and hears. */
export class Rider {
  constructor(private readonly page: Page) {}

  /** Starts the app afresh with what it has stored. The options are those of the preview's address. */
  async launch(options: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ time: WEDNESDAY_MORNING, ...options })}`);
  }

  async onboard() {
    await this.launch();
    await this.tap('Use my location');
    await this.tap(/^Alderport/);
    await expect(this.heading('Nearby')).toBeVisible();
  }

  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Nearby's station signs, from the top. */
  stations() {
    return this.button(/ (on foot|away)$/);
  }

  /** A line's departures, by what a screen reader says of them. */
  departures(line: string) {
    return this.page.getByLabel(new RegExp(`^${line} to `)).filter({ visible: true });
  }

  async tap(name: Name, role: 'button' | 'tab' | 'radio' | 'switch' = 'button') {
    await this.page
      .getByRole(role, { name, exact: true })
      .first()
      .click({ delay: TAP_MILLISECONDS });
  }

  async type(text: string) {
    await this.page.getByRole('textbox').fill(text);
  }

  async search(text: string, result = new RegExp(`^${text}`)) {
    await this.type(text);
    await this.tap(result);
  }

  async openStop(name: string) {
    await this.tap('Find a stop');
    await this.search(name);
  }

  async chooseEnd(end: 'From' | 'To', name: string) {
    await this.tap('Plan', 'tab');
    await this.tap(new RegExp(`^${end}:`));
    await this.search(name);
  }

  async planTo(name: string) {
    await this.chooseEnd('To', name);
    await this.tap('Plan');
  }
}
