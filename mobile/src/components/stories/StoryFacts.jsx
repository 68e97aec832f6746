import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function PostedAt({ story, ...text }) {
  const format = useFormat();
  return <Text {...text}>{useFromClock((now) => format.dayTime(story.createdAt, now))}</Text>;
}

/** The viewer count, and for how long parents can still see the story. */
export function StoryFacts({ story }) {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = useFromClock((now) => Math.ceil((Date.parse(story.expiresAt) - now) / 60_000));
  const left = format.duration(minutes > 60 ? Math.round(minutes / 60) * 60 : minutes);
  const seen = { seen: story.viewCount, audience: story.audienceCount };
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Pill icon="eye-outline" label={t('stories.seenBy', seen)} />
      {minutes > 0 ? (
        <Pill tint="green" label={t('stories.left', { left })} />
      ) : (
        <Pill tint="grey" label={t('stories.expired')} />
      )}
    </View>
  );
}
