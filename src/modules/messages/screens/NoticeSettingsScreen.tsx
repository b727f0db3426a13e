import { useTranslation } from 'react-i18next';
import type { NoticeSettings } from '@domain/records/people';
import { RefusalCallout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import type { IconName } from '@/components/Icon/Icon';
import { PlainPage } from '@/components/Page/PlainPage';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { ToggleRow } from '@/components/Toggle/Toggle';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { changeOwnUser } from '@/services/ownUser.service';
import { PermissionCallout } from '../components/PermissionCallout';

export function NoticeSettingsScreen() {
  const { t } = useTranslation('messages');
  const backend = useBackend();
  const { id, email, noticeSettings } = useMe();
  const save = useTask((change: Partial<NoticeSettings>) =>
    changeOwnUser(backend, id, {
      noticeSettings: { ...noticeSettings, ...change },
    }),
  );
  const setting = (name: keyof NoticeSettings, icon: IconName) => (
    <ToggleRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.detail`)}
      value={noticeSettings[name]}
      onChange={value => save.run({ [name]: value })}
    />
  );
  return (
    <PlainPage title={t('settings.title')}>
      <RefusalCallout refusal={save.refusal} />
      <Section quiet title={t('settings.phone')}>
        <PermissionCallout />
        <RuledCard>
          {setting('pushTrips', 'car-sport-outline')}
          {setting('pushMessages', 'chatbubble-outline')}
        </RuledCard>
      </Section>
      <Section quiet title={t('settings.mail')}>
        <RuledCard>{setting('mailUrgent', 'mail-outline')}</RuledCard>
        <Text variant="meta" colour="muted">
          {email ? t('settings.mailTo', { email }) : t('settings.noMail')}
        </Text>
      </Section>
      <Text colour="muted">{t('settings.always')}</Text>
    </PlainPage>
  );
}
