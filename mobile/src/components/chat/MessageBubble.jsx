import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useKeptPhoto } from '../../hooks/useKeptPhoto';
import { discardMessage, resendMessage } from '../../services/chat/outbox';
import { useConnectionStore } from '../../stores/connection';
import { useOutboxStore } from '../../stores/outbox';
import { classes } from '../../utils/classes';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { Note } from '../common/Note';
import { Text } from '../common/Text';
import { Picture } from '../media/Picture';
import { TransferBar } from '../media/TransferBar';

const STATE_ICONS = {
  queued: 'clock-outline',
  sending: 'clock-outline',
  failed: 'alert-circle-outline',
  sent: 'check',
  read: 'check-all',
};

const PHOTO_BOX = 'w-56 max-w-full rounded-box bg-navy-tint';

// A panorama or a long screenshot is cropped here, and whole when opened.
const shapeOf = ({ imageRatio }) => ({ aspectRatio: Math.min(2, Math.max(0.75, imageRatio)) });

function Bubble({ message, state, photo }) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = Boolean(state);
  const quiet = own ? 'on-navy' : 'muted';
  return (
    <View
      className={classes(
        'max-w-[84%] gap-1 rounded-[20px] border py-2',
        photo ? 'px-2' : 'px-3.5',
        own
          ? 'self-end rounded-ee-md border-navy bg-navy'
          : 'self-start rounded-es-md border-cream-line bg-cream',
      )}
    >
      {photo}
      <View className={photo ? 'w-56 max-w-full px-1.5' : undefined}>
        {message.text ? (
          <Text selectable align="own" color={own ? 'white' : 'ink'}>
            {message.text}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-end gap-1">
          <Text variant="caption" color={quiet}>
            {format.time(message.createdAt)}
          </Text>
          {own && (
            <Icon name={STATE_ICONS[state]} size={15} color={state === 'read' ? 'orange' : quiet} />
          )}
          {own && (
            <Text variant="caption" color={quiet}>
              {t(`chat.${state}`)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

export function StoredMessage({ message, onOpenPhoto }) {
  const { t } = useTranslation();
  const { senderRole, read, imageUrl } = message;
  const photo = imageUrl && (
    <Pressable
      role="button"
      aria-label={t('chat.openPhoto')}
      className="active:opacity-70"
      onPress={() => onOpenPhoto(imageUrl)}
    >
      <Picture url={imageUrl} className={PHOTO_BOX} style={shapeOf(message)} />
    </Pressable>
  );
  const state = read ? 'read' : 'sent';
  return <Bubble message={message} photo={photo} state={senderRole === 'provider' && state} />;
}

function KeptPhoto({ entry }) {
  const { t } = useTranslation();
  const uri = useKeptPhoto(entry.clientId);
  return (
    <Picture uri={uri} label={t('media.photo')} className={PHOTO_BOX} style={shapeOf(entry)} />
  );
}

export function UnsentMessage({ entry }) {
  const { t } = useTranslation();
  const connected = useConnectionStore(({ live, online }) => live && online);
  const progress = useOutboxStore((state) => state.progress[entry.clientId]);
  const waiting = connected ? 'sending' : 'queued';
  return (
    <View className="gap-1">
      <Bubble
        message={entry}
        state={entry.failure ? 'failed' : waiting}
        photo={entry.imageRatio && <KeptPhoto entry={entry} />}
      />
      <View className="w-[84%] self-end">
        <TransferBar label={t('media.uploading')} progress={progress} />
        {entry.failure && (
          <Note role="alert" tint="red" message={entry.failure}>
            <ButtonRow>
              <Button
                compact
                variant="secondary"
                label={t('common.retry')}
                onPress={() => resendMessage(entry)}
              />
              <Button
                compact
                variant="dangerSoft"
                label={t('common.delete')}
                onPress={() => discardMessage(entry)}
              />
            </ButtonRow>
          </Note>
        )}
      </View>
    </View>
  );
}
