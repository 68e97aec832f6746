import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVideoLink } from '../../hooks/useStories';
import { StateCard } from '../common/StateCard';
import { QueryState } from '../common/QueryState';
import { VideoPlayer } from './VideoPlayer';

export function StoryVideo({ url }) {
  const { t } = useTranslation();
  const link = useVideoLink(url);
  const [brokenLink, setBrokenLink] = useState(null);

  if (link.data && link.data !== brokenLink) {
    return <VideoPlayer key={link.data} uri={link.data} onError={() => setBrokenLink(link.data)} />;
  }
  const retry = { label: t('common.retry'), onPress: link.refetch };
  return (
    <View className="flex-1 justify-center px-gutter">
      <QueryState query={link}>
        {() => (
          <StateCard
            failed
            icon="video-off-outline"
            message={t('stories.notPlayed')}
            action={retry}
          />
        )}
      </QueryState>
    </View>
  );
}
