import { Pressable, ScrollView, View } from 'react-native';

import { haptics } from '../../services/haptics';
import { classes } from '../../utils/classes';
import { Text } from './Text';

function ChoicePill({ option, chosen, multiple, fill, onPress }) {
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-label={option.label}
      aria-checked={chosen}
      onPress={onPress}
      className={classes(
        'min-h-touch min-w-touch max-w-full flex-row items-center justify-center rounded-card border py-1 active:opacity-70',
        chosen ? 'border-orange bg-orange' : 'border-line bg-card',
        fill ? 'grow px-1' : 'px-4',
      )}
    >
      <Text
        variant="strong"
        color={chosen ? 'on-orange' : 'navy-ink'}
        align="center"
        className="shrink"
      >
        {option.label}
      </Text>
    </Pressable>
  );
}

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/**
 * Filters, segments and choices. `options` is `[{value, label}]`; `label` names the group.
 * `layout`: `wrap`, `fill` (segments that share the width) or `scroll` (one sliding line).
 */
export function ChoicePills({ label, options, value, onChange, multiple, layout = 'wrap' }) {
  const choose = (option) => {
    haptics.select();
    onChange(multiple ? toggled(value, option.value) : option.value);
  };
  const pills = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={classes('flex-row gap-2', layout !== 'scroll' && 'flex-wrap')}
    >
      {options.map((option) => (
        <ChoicePill
          key={String(option.value)}
          option={option}
          chosen={multiple ? value.includes(option.value) : value === option.value}
          multiple={multiple}
          fill={layout === 'fill'}
          onPress={() => choose(option)}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="px-gutter"
    >
      {pills}
    </ScrollView>
  );
}
