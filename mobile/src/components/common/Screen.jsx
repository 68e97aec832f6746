import { useIsFocused, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TABS } from '../../config/tabs';
import { useRefresh } from '../../hooks/useRefresh';
import { classes } from '../../utils/classes';
import { FieldScroll } from './FieldScroll';
import { OfflineBanner } from './OfflineBanner';
import { BAR_TEXT_SCALE, TextLimit } from './Text';
import { TitleBar } from './TitleBar';

const COLUMN = 'w-full max-w-content self-center';

function ScrollingBody({ onRefresh, children }) {
  const refresh = useRefresh(onRefresh);
  return (
    <FieldScroll
      className="flex-1"
      contentContainerClassName={classes(COLUMN, 'grow gap-4 px-gutter pb-6 pt-2')}
      refreshControl={onRefresh && <RefreshControl {...refresh} />}
    >
      {children}
    </FieldScroll>
  );
}

/**
 * The frame of every screen: safe area, title, offline banner, body and a pinned footer that rides
 * above the keyboard. `band` replaces the title with a navy band, and `toolbar` stays under either.
 * With `scroll={false}` the body has no gutter and holds its own list.
 */
export function Screen({
  title,
  subtitle,
  badge,
  leading,
  action,
  back,
  band,
  toolbar,
  footer,
  scroll = true,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  // The tab bar lies below a tab's screen and keeps clear of the home bar itself.
  const inTabs = useRoute().name in TABS;

  return (
    <View
      role="main"
      className={classes('flex-1', footer ? 'bg-card' : 'bg-page')}
      style={{ paddingBottom: inTabs ? 0 : insets.bottom }}
    >
      {focused && <StatusBar style={band ? 'light' : 'auto'} />}
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        <TextLimit value={BAR_TEXT_SCALE.top}>
          <View
            className={band ? 'mb-2 rounded-b-bar bg-navy' : 'bg-page'}
            style={{ paddingTop: insets.top }}
          >
            <View className={COLUMN}>
              {band && <View className="px-gutter py-4 sm:py-8">{band}</View>}
              {title !== undefined && (
                <TitleBar {...{ title, subtitle, badge, leading, action }} back={back ?? !inTabs} />
              )}
            </View>
          </View>
          <View className={COLUMN}>
            <OfflineBanner />
            {toolbar && <View className="gap-2 px-gutter pb-2 pt-1">{toolbar}</View>}
          </View>
        </TextLimit>
        {scroll ? (
          <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody>
        ) : (
          <View className={classes(COLUMN, 'flex-1')}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-line bg-card">
            <View className={classes(COLUMN, 'gap-2 px-gutter py-3')}>
              <TextLimit value={BAR_TEXT_SCALE.bottom}>{footer}</TextLimit>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
