import { version } from '../package.json';
import { button, expect, test } from './support/app';
import { expectAccessible } from './support/axe';

test('About gives the version, the credits and each licence in full', async ({
  page,
}) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(page.getByText('CC BY 4.0 for the art')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Licences').click();
  await button(page, '@expo-google-fonts/inter').click();
  await expect(page.getByRole('dialog')).toContainText(
    /The Inter Project Authors.*PERMISSION & CONDITIONS/s,
  );
});
