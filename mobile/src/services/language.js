import { queryClient } from '../api/queryClient';
import { directionOf, i18n } from '../i18n/i18n';
import { currentLanguage, useSettingsStore } from '../stores/settings';
import { applyDirection } from './direction';

async function speak(language) {
  await i18n.changeLanguage(language);
  await applyDirection(directionOf(language), language);
}

export async function restoreLanguage() {
  await useSettingsStore.persist.rehydrate();
  await speak(currentLanguage());
}

export async function chooseLanguage(language) {
  // Resolves once stored, which has to happen before a phone reloads the app.
  await useSettingsStore.setState({ language });
  // The server words its messages in the reader's language.
  queryClient.invalidateQueries();
  await speak(language);
}
