import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, failing on anything the page logs as wrong. */
export const test = base.extend({
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrors: [/$^/, { option: true }],
  page: async ({ page, expectedErrors }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await run(page);
    expect(errors.filter(text => !expectedErrors.test(text))).toEqual([]);
  },
});

export { expect };

const named = role => (scope, name) =>
  scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const tab = named('tab');
export const drawnSign = named('img');
