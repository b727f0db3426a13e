import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../Button/Tappable';
import type { OneOfProps } from '../Chip/Chip';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { findOptions } from './findOptions';
import { TextBox } from './TextField';

type OpenerProps = FieldFrameProps & {
  shown: string | undefined;
  icon?: IconName;
  onPress(): void;
};

/** Looks like a field, and opens whatever chooses its value. */
export function OpenerField({ shown, icon, onPress, ...frame }: OpenerProps) {
  const { t } = useTranslation();
  const box = useFieldBox();
  const text = shown ?? t('choose');
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${text}`}
        onPress={onPress}
        style={[box.box, box.opener, !!frame.error && box.wrong]}
      >
        {icon && <Icon name={icon} size={18} colour="muted" />}
        <Text variant="field" colour={shown ? 'text' : 'muted'} grow>
          {text}
        </Text>
        <Icon name="chevron-down" size={16} colour="muted" />
      </Tappable>
    </FieldFrame>
  );
}

const MOST_SHOWN = 40;

/** One of a long list, such as a country, found by typing in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldFrameProps & OneOfProps<Value>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [chosen, others] = partition(options, option => option.value === value);
  const matches =
    typed === null ? [] : findOptions([...chosen, ...others], typed);
  return (
    <>
      <OpenerField
        {...frame}
        shown={chosen[0]?.label}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet title={frame.label} tall onClose={() => setTyped(null)}>
          <TextBox
            label={t('search')}
            placeholder={t('search')}
            icon="search"
            autoFocus
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <Column gap={0}>
            {matches.slice(0, MOST_SHOWN).map(option => (
              <Tappable
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => {
                  onChange(option.value);
                  setTyped(null);
                }}
              >
                <ListRow
                  title={option.label}
                  aside={
                    option.value === value && (
                      <Icon name="checkmark" colour="brandText" />
                    )
                  }
                />
              </Tappable>
            ))}
          </Column>
          {matches.length === 0 && <Text colour="muted">{t('noMatches')}</Text>}
          {matches.length > MOST_SHOWN && (
            <Text colour="muted">{t('typeForMore')}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
