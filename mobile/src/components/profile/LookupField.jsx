import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { nameIn } from '../../hooks/useRegions';
import { classes } from '../../utils/classes';
import { matching } from '../../utils/matching';
import { FieldFrame, inputBox } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { QueryState } from '../common/QueryState';
import { RowText } from '../common/RowText';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const MOST_SHOWN = 30;

function Matches({ label, options, value, onChoose }) {
  const { t } = useTranslation();
  if (options.length === 0) return <Text color="muted">{t('provider.noMatch')}</Text>;
  return (
    <>
      <View role="radiogroup" aria-label={label}>
        {options.slice(0, MOST_SHOWN).map(({ id, name }) => (
          <Pressable
            key={id}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChoose(id)}
            className="min-h-control flex-row items-center gap-3 border-b border-line py-2 active:opacity-70"
          >
            <RowText label={name} detail={id.replaceAll('_', ' ')} />
            {id === value && <Icon name="check" />}
          </Pressable>
        ))}
      </View>
      {options.length > MOST_SHOWN && <Text color="muted">{t('provider.moreMatches')}</Text>}
    </>
  );
}

function LookupSheet({ label, query, likely, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const rank = ({ id }) => (id === value ? 2 : Number(likely.includes(id)));
  const search = <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />;
  return (
    <Sheet tall title={label} toolbar={search} onClose={onClose}>
      <QueryState query={query}>
        {(options) => (
          <Matches
            {...{ label, value, onChoose }}
            options={matching(options, typed).sort((a, b) => rank(b) - rank(a))}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

/** One id out of a `query`'s long list of `{id, name}`, found by typing. `likely` ids come first. */
export function LookupField({ control, name, label, hint, query, likely, locked = false }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = nameIn(query, value) || t('provider.choose');

  function choose(id) {
    onChange(id);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={locked}
        onPress={() => setOpen(true)}
        className={classes(inputBox(error), 'flex-row items-center gap-2 py-2 active:opacity-70')}
      >
        <Text color={locked ? 'muted' : 'ink'} className="flex-1">
          {shown}
        </Text>
        <Icon name={locked ? 'lock-outline' : 'chevron-down'} color="muted" />
      </Pressable>
      {open && (
        <LookupSheet
          {...{ label, query, likely, value }}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
