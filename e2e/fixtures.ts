import { test as base, expect } from '@playwright/test';
import { Rider } from './Rider';

export { expect };

/** Every test fails on a console error, or on a request that would leave the preview. */
export const test = base.extend<{ rider: Rider }>({
  context: async ({ context, baseURL }, run) => {
    const faults: string[] = [];
    context.on('weberror', fault => faults.push(`Uncaught: ${fault.error().message}`));
    context.on('console', message => {
      if (message.type() === 'error') {
        faults.push(`Console error: ${message.text()}`);
      }
    });
    await context.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await run(context);
    expect(faults).toEqual([]);
  },
  rider: ({ page }, run) => run(new Rider(page)),
});
