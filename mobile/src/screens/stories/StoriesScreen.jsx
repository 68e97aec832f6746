import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ChoicePills } from '../../components/common/ChoicePills';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { StoryRow } from '../../components/stories/StoryRow';
import { useStories } from '../../hooks/useStories';

const SEGMENTS = { active: 'play-circle-outline', archive: 'archive-outline' };

export default function StoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('active');
  const query = useStories(segment);

  function startStory() {
    setSegment('active');
    navigation.navigate('NewStory');
  }

  return (
    <Screen
      title={t('tabs.Stories')}
      action={<Button compact icon="plus" label={t('stories.new')} onPress={startStory} />}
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
