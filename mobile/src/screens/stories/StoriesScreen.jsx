import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ChoicePills } from '../../components/common/ChoicePills';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { StoryRow } from '../../components/stories/StoryRow';
import { useLargeText } from '../../hooks/useLargeText';
import { useStories } from '../../hooks/useStories';

const SEGMENTS = { active: 'play-circle-outline', archive: 'archive-outline' };

export default function StoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('active');
  const large = useLargeText();
  const query = useStories(segment);

  function startStory() {
    setSegment('active');
    navigation.navigate('NewStory');
  }
  const start = { icon: 'plus', label: t('stories.new'), onPress: startStory };

  return (
    <Screen
      title={t('tabs.Stories')}
      action={large ? <IconButton variant="primary" {...start} /> : <Button compact {...start} />}
      toolbar={
        <ChoicePills
          layout="fill"
          label={t('tabs.Stories')}
          options={Object.keys(SEGMENTS).map((value) => ({ value, label: t(`stories.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
      scroll={false}
    >
      <PagedList
        key={segment}
        query={query}
        empty={{ icon: SEGMENTS[segment], message: t(`stories.empty.${segment}`) }}
        renderItem={(story) => (
          <StoryRow story={story} onPress={() => navigation.navigate('Story', { id: story.id })} />
        )}
      />
    </Screen>
  );
}
