import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n/i18n';
import { chooseLanguage } from '../../services/language';
import { useSettingsStore } from '../../stores/settings';
import { ChoicePills } from './ChoicePills';

export function LanguagePills() {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  return (
    <ChoicePills
      layout="fill"
      label={t('common.language')}
      options={LANGUAGES}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
