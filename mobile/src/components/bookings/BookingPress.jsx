import { StackActions, useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { classes } from '../../utils/classes';
import { Icon } from '../common/Icon';

export function SelectionMark({ chosen }) {
  const name = chosen ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline';
  return <Icon name={name} size={28} color={chosen ? 'navy-ink' : 'field'} />;
}

/** Opens a booking over the current screen, or ticks it while a `selection` is being made. */
export function BookingPress({ id, selection, className, children }) {
  const navigation = useNavigation();
  const behaviour = selection?.active
    ? { role: 'checkbox', 'aria-checked': selection.has(id), onPress: () => selection.toggle(id) }
    : {
        role: 'button',
        onPress: () => {
          // The screen has lost focus by the second half of a double tap.
          if (navigation.isFocused())
            navigation.dispatch(StackActions.push('BookingDetail', { id }));
        },
      };
  return (
    <Pressable className={classes('min-h-touch active:opacity-70', className)} {...behaviour}>
      {children}
    </Pressable>
  );
}
