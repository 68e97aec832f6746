import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Note } from './Note';
import { Text } from './Text';

function DiscardQuestion({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <Note role="alert" title={t('common.discardTitle')} message={t('common.discardMessage')}>
      <View className="flex-row gap-3">
        <Button
          compact
          variant="secondary"
          className="flex-1"
          label={t('common.keepEditing')}
          onPress={onKeep}
        />
        <Button
          compact
          variant="danger"
          className="flex-1"
          label={t('common.discard')}
          onPress={onDiscard}
        />
      </View>
    </Note>
  );
}

function OpenSheet({ title, subtitle, footer, dirty, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = () => (dirty ? setAsking(true) : onClose());
  const pinned = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ink/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + 24 }}
          onPress={close}
        />
        <View
          onAccessibilityEscape={close}
          className="w-full max-w-content shrink self-center rounded-t-bar bg-white"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
            <View className="flex-1">
              <Text role="heading" aria-level={2} variant="section">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={close} />
          </View>
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-4 px-gutter py-2"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {pinned && <View className="gap-2 px-gutter pt-2">{pinned}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet with a pinned `footer`. While `dirty`, closing it asks before discarding. */
export function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
