import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '../../hooks/useRefresh';
import { classes } from '../../utils/classes';
import { OfflineBanner } from './OfflineBanner';
import { TitleBar } from './TitleBar';

const COLUMN = 'w-full max-w-content self-center';

function ScrollingBody({ onRefresh, children }) {
  const refresh = useRefresh(onRefresh);
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={classes(COLUMN, 'grow gap-4 px-gutter pb-6 pt-2')}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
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
  const inTabs = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      role="main"
      className={classes('flex-1', footer ? 'bg-white' : 'bg-page')}
      style={{ paddingBottom: inTabs ? 0 : insets.bottom }}
    >
      {focused && <StatusBar style={band ? 'light' : 'dark'} />}
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        <View
          className={band ? 'mb-2 rounded-b-bar bg-navy' : 'bg-page'}
          style={{ paddingTop: insets.top }}
        >
          <View className={COLUMN}>
            {band && <View className="px-gutter py-4">{band}</View>}
            {title !== undefined && (
              <TitleBar {...{ title, subtitle, leading, action }} back={back ?? !inTabs} />
            )}
          </View>
        </View>
        <View className={COLUMN}>
          <OfflineBanner />
          {toolbar && <View className="gap-2 px-gutter pb-2 pt-1">{toolbar}</View>}
        </View>
        {scroll ? (
          <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody>
        ) : (
          <View className={classes(COLUMN, 'flex-1')}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-line bg-white">
            <View className={classes(COLUMN, 'gap-2 px-gutter py-3')}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
