import catalogue from '../../mobile/src/i18n/signIn.js';
import { sentCode } from '../../server/test/support/index.js';

/** Signs `target` (E.164 or e-mail) in through the Welcome screen that the page shows. */
export async function signInOnScreen(page, server, target, language = 'en') {
  const words = catalogue[language].signIn;
  const since = server.texts.length;
  await page.getByRole('textbox', { name: words.contact }).fill(target);
  await page.getByRole('button', { name: words.sendCode }).click();
  const codeField = page.getByRole('textbox', { name: words.code });
  await codeField.fill(await sentCode(server, target, since));
  await codeField.waitFor({ state: 'detached' });
}
