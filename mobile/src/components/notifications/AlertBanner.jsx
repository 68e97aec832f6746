import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lookOf } from '../../config/notificationKinds';
import { navigationRef } from '../../services/navigator';
import { notifier } from '../../services/notifications/notifier';
import { summarise } from '../../services/notifications/summary';
import { isListedInFront } from '../../services/notifications/targets';
import { closeBanner, dropFromBanner, useBannerStore } from '../../stores/alerts';
import { Countdown } from '../bookings/Countdown';
import { IconButton } from '../common/IconButton';
import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

const SHOWN_MS = 5000;
const REQUEST_SHOWN_MS = 10_000;
const MIXED = { icon: 'bell-ring-outline', tint: 'orange' };

function SlideIn({ children }) {
  const [translateY] = useState(() => new Animated.Value(-160));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver }).start();
  }, [translateY]);
  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}

function Banner({ items, missed, shownAt }) {
  const { t } = useTranslation();
  const notice = summarise(items, missed);
  const { title, body, expiresAt } = notice;
  const { icon, tint } = lookOf(notice) ?? MIXED;
  // Counted from the last arrival, because each sheet that opens or closes draws the banner anew.
  const closesAt = shownAt + (expiresAt ? REQUEST_SHOWN_MS : SHOWN_MS);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(closeBanner, closesAt - Date.now());
    return () => clearTimeout(timer);
  }, [title, body, closesAt]);

  // It would only cover the list that has just been opened to see the same thing.
  useEffect(() => navigationRef.addListener('state', () => dropFromBanner(isListedInFront)), []);

  const open = () => {
    closeBanner();
    notifier.openTarget(notice.refId, notice);
  };

  return (
    <View
      role="alert"
      className="flex-row items-center rounded-card border-2 border-orange bg-card pe-1 shadow-banner"
    >
      <Pressable
        role="button"
        onPress={open}
        className="flex-1 flex-row items-center gap-3 py-3 ps-3 active:opacity-70"
      >
        <IconChip icon={icon} tint={tint} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={3}>
            {body}
          </Text>
          {expiresAt && (
            <View className="flex-row items-center gap-2 pt-1">
              <Countdown until={expiresAt} />
              <Text variant="small" color="muted" className="shrink">
                {t('notifications.toAnswer')}
              </Text>
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="close"
        variant="plain"
        label={t('notifications.dismiss')}
        onPress={closeBanner}
      />
    </View>
  );
}

/** The one in-app alert, over whatever screen is open. */
export function AlertBanner() {
  const banner = useBannerStore();
  const insets = useSafeAreaInsets();
  if (banner.items.length === 0) return null;
  return (
    <View
      className="absolute w-full max-w-content self-center px-3"
      style={{ top: insets.top + 8 }}
    >
      <SlideIn>
        <Banner {...banner} />
      </SlideIn>
    </View>
  );
}
