import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything that axe rates serious or worse. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const isGrave = ({ impact }) => ['serious', 'critical'].includes(impact);
  expect(violations.filter(isGrave)).toEqual([]);
}
