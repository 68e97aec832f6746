import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Pill } from '../common/Pill';
import { Hero, HeroFigure } from './Hero';

const TRENDS = {
  more: { icon: 'trending-up', tint: 'green' },
  less: { icon: 'trending-down', tint: 'navy' },
  behind: { icon: 'flag-outline', tint: 'navy' },
  same: { icon: 'trending-neutral', tint: 'navy' },
};

function Change({ earnings: { period, net, previous }, underWay }) {
  const { t } = useTranslation();
  const format = useFormat();
  // After a period of nothing, the change would only repeat the figure above it.
  if (previous.net === 0) return null;
  const change = net - previous.net;
  // A period that has only begun has not fallen short of a whole one.
  const lower = underWay ? 'behind' : 'less';
  const trend = change === 0 ? 'same' : change > 0 ? 'more' : lower;
  const label = t(`earnings.${trend}`, {
    amount: format.money(Math.abs(change)),
    before: t(`earnings.before.${period}`),
  });
  return <Pill label={label} className="self-start" {...TRENDS[trend]} />;
}

export function EarningsHero({ earnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { net, gross, fees, count, minutes, to, today } = earnings;
  const underWay = to >= today;
  return (
    <Hero label={t(underWay ? 'earnings.netSoFar' : 'earnings.net')} amount={format.money(net)}>
      <Change earnings={earnings} underWay={underWay} />
      <View className="flex-row flex-wrap gap-2">
        <HeroFigure label={t('earnings.gross')} value={format.money(gross)} />
        <HeroFigure label={t('earnings.fees')} value={format.money(-fees)} />
        <HeroFigure label={t('earnings.completed')} value={String(count)} />
        <HeroFigure label={t('earnings.hours')} value={format.duration(minutes)} />
      </View>
    </Hero>
  );
}
