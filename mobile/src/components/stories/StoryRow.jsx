import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { classes } from '../../utils/classes';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Picture } from '../media/Picture';
import { PostedAt, StoryFacts } from './StoryFacts';

export function StoryRow({ story, onPress }) {
  const { t } = useTranslation();
  const large = useLargeText();
  const look =
    story.mediaType === 'photo' ? { url: story.mediaUrl } : { icon: 'play-circle-outline' };
  return (
    <Card
      padding="none"
      className={classes('gap-3 p-3', !large && 'flex-row items-center')}
      onPress={onPress}
    >
      <Picture {...look} className="h-24 w-20 rounded-box bg-navy-tint" />
      <View className="shrink gap-1">
        <Text variant="strong" numberOfLines={2}>
          {story.caption || t(`media.${story.mediaType}`)}
        </Text>
        <PostedAt story={story} variant="small" color="muted" />
        <StoryFacts story={story} />
      </View>
    </Card>
  );
}
