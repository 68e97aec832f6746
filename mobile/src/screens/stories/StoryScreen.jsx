import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { FullScreen } from '../../components/media/FullScreen';
import { Picture } from '../../components/media/Picture';
import { PostedAt, StoryFacts } from '../../components/stories/StoryFacts';
import { StoryVideo } from '../../components/stories/StoryVideo';
import { useStory } from '../../hooks/useStories';

export default function StoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useStory(route.params.id);
  const story = query.data;

  if (!story || query.error?.status === 404) {
    return (
      <Screen title={t('tabs.Stories')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const footer = (
    <>
      {story.caption ? (
        <ScrollView className="max-h-32 grow-0">
          <Text align="own" color="white">
            {story.caption}
          </Text>
        </ScrollView>
      ) : null}
      <StoryFacts story={story} />
    </>
  );
  const header = (
    <PostedAt story={story} role="heading" aria-level={1} variant="strong" color="white" />
  );

  return (
    <FullScreen role="main" header={header} footer={footer} onClose={navigation.goBack}>
      {story.mediaType === 'video' ? (
        <StoryVideo url={story.mediaUrl} />
      ) : (
        <Picture url={story.mediaUrl} label={t('media.photo')} fit="contain" className="flex-1" />
      )}
    </FullScreen>
  );
}
