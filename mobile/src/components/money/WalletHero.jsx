import { MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Hero, HeroFigure } from './Hero';

export function WalletHero({ wallet: { available, pending, nextReleaseAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const next = nextReleaseAt && t('wallet.next', { when: format.dayTime(nextReleaseAt, now) });
  return (
    <Hero label={t('wallet.available')} amount={format.money(available)}>
      <HeroFigure label={t('wallet.pending')} value={format.money(pending)} detail={next} />
    </Hero>
  );
}
