import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/Card/ChoiceCard';
import type { Option } from '@/components/Chip/Chip';
import type { IconName } from '@/components/Icon/Icon';
import { Column } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { RowGroup } from '@/components/Section/RowGroup';
import { Sheet } from '@/components/Sheet/Sheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferences, type Preferences } from '@/store/preferences';

type Props<Name extends keyof Preferences> = {
  name: Name;
  title: string;
  icon: IconName;
  options: Option<Preferences[Name]>[];
};

function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  icon,
  options,
}: Props<Name>) {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.preferences[name]);
  const [open, setOpen] = useState(false);
  function choose(value: Preferences[Name]) {
    dispatch(preferences.actions.chosen({ [name]: value }));
    setOpen(false);
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={options.find(({ value }) => value === chosen)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap={10} role="radiogroup" aria-label={title}>
            {options.map(option => (
              <ChoiceCard
                key={option.label}
                title={option.label}
                icon={option.icon}
                chosen={option.value === chosen}
                onPress={() => choose(option.value)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function SettingRows() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const system = t('appearance.system');
  return (
    <RowGroup title={t('profile.settings')}>
      <ListRow
        icon="notifications-outline"
        title={t('profile.notices')}
        onPress={() => navigation.navigate('NoticeSettings')}
      />
      <PreferenceRow
        name="theme"
        icon="contrast-outline"
        title={t('appearance.theme')}
        options={[
          { value: 'system', label: system, icon: 'phone-portrait-outline' },
          {
            value: 'light',
            label: t('appearance.light'),
            icon: 'sunny-outline',
          },
          { value: 'dark', label: t('appearance.dark'), icon: 'moon-outline' },
        ]}
      />
      <PreferenceRow
        name="language"
        icon="language-outline"
        title={t('appearance.language')}
        options={[
          { value: null, label: system },
          { value: 'en', label: 'English' },
          { value: 'fr', label: 'Français' },
        ]}
      />
    </RowGroup>
  );
}
