import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOST_TEXT_SCALE } from '../../theme/type';
import { classes } from '../../utils/classes';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Note } from './Note';
import { BAR_TEXT_SCALE, Text, TextLimit } from './Text';

function DiscardQuestion({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <Note role="alert" title={t('common.discardTitle')} message={t('common.discardMessage')}>
      <ButtonRow>
        <Button compact variant="secondary" label={t('common.keepEditing')} onPress={onKeep} />
        <Button compact variant="danger" label={t('common.discard')} onPress={onDiscard} />
      </ButtonRow>
    </Note>
  );
}

function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
      <View className="flex-1">
        <TextLimit value={BAR_TEXT_SCALE.top}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </TextLimit>
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

function OpenSheet({ title, subtitle, toolbar, footer, tall, dirty, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  function close() {
    Keyboard.dismiss();
    if (dirty) setAsking(true);
    else onClose();
  }
  const pinned = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <Layer transparent animationType="fade" aria-label={title} onRequestClose={close}>
      {/* The keyboard covers the home bar, so the room kept for that counts towards it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1 bg-scrim"
      >
        <View
          className="flex-1 justify-end sm:justify-center sm:pb-6"
          style={{ paddingTop: insets.top + 12 }}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={close} />
          <View
            onAccessibilityEscape={close}
            className={classes(
              'w-full shrink self-center rounded-t-bar bg-card sm:max-w-narrow sm:rounded-b-bar',
              tall && 'h-[720px]',
            )}
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <SheetHeader {...{ title, subtitle }} onClose={close} />
            {toolbar && <View className="px-gutter">{toolbar}</View>}
            <FieldScroll
              className={tall ? 'grow' : 'grow-0'}
              contentContainerClassName="gap-4 px-gutter py-2"
            >
              {children}
            </FieldScroll>
            {pinned && (
              <View className="gap-2 px-gutter pt-2 sm:pb-2">
                <TextLimit value={BAR_TEXT_SCALE.bottom}>{pinned}</TextLimit>
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/**
 * A bottom sheet, or on a tablet a dialog, with a pinned `toolbar` and `footer`. While `dirty`,
 * closing it asks before discarding. A `tall` one keeps its height as its content changes.
 */
export function Sheet({ visible = true, ...props }) {
  // It may be opened from within a bar, whose limit is not its own.
  return visible ? (
    <TextLimit value={MOST_TEXT_SCALE}>
      <OpenSheet {...props} />
    </TextLimit>
  ) : null;
}
