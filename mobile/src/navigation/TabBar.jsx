import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { TABS } from '../config/tabs';
import { useHome } from '../hooks/useHome';

// Only the two tabs that change are drawn again at a tap.
const Tab = memo(function Tab({ name, routeKey, count, active, navigation }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = active ? 'orange' : 'on-navy';

  function open() {
    const press = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Pressable
      role="tab"
      aria-selected={active}
      onPress={open}
      className="min-h-16 grow items-center justify-center gap-0.5 active:opacity-70"
    >
      <View>
        <Icon name={TABS[name].icon} size={24} color={color} />
        <CountBadge count={count} label={String(count)} className="absolute -top-2 start-4" />
      </View>
      <Text
        variant="caption"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Pressable>
  );
});

/** It floats clear of the edges but takes its own room, so it never covers a row or a button. */
export function TabBar({ state, navigation, insets }) {
  const { data: home } = useHome();

  return (
    <View
      role="navigation"
      className="bg-page px-3 pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      <View
        role="tablist"
        className="w-full max-w-narrow flex-row self-center rounded-bar bg-navy px-2 shadow-card"
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            count={home?.[TABS[route.name].count]}
            active={index === state.index}
            routeKey={route.key}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
