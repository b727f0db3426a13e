import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withoutOffence } from '@domain/offence/filter';
import type { Message } from '@domain/records/messages';
import { addDays, dayOf } from '@domain/zones';
import { Bubble } from '@/components/Bubble/Bubble';
import { Button } from '@/components/Button/Button';
import { Tappable } from '@/components/Button/Tappable';
import { Row } from '@/components/Layout/Layout';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Text } from '@/components/Text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import type { Outbox, Unsent } from '../hooks/useOutbox';

export function DayLine({ at, zone }: { at: number; zone: string }) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const today = dayOf(useNow(), zone);
  const names = {
    [today]: t('thread.today'),
    [addDays(today, -1)]: t('thread.yesterday'),
  };
  return (
    <Text variant="capital" colour="muted" centred style={styles.day}>
      {names[dayOf(at, zone)] ?? format.time(at, zone, 'fullDate')}
    </Text>
  );
}

type SentProps = {
  message: Message;
  zone: string;
  onChoose(message: Message): void;
};

export function SentMessage({ message, zone, onChoose }: SentProps) {
  const { t } = useTranslation('messages');
  const { sentAt, senderId } = message;
  // Its sender sees it masked too, and so knows what the other has read.
  const text = useMemo(() => withoutOffence(message.text), [message.text]);
  const time = useFormat().time(sentAt, zone, 'clock');
  return senderId === useMe().id ? (
    <View
      accessible
      role="group"
      aria-label={`${t('threads.own', { text })}, ${time}`}
    >
      <Bubble look="own" text={text} footnote={time} />
    </View>
  ) : (
    <Tappable
      accessibilityHint={t('thread.report')}
      onPress={() => onChoose(message)}
    >
      <Bubble look="theirs" text={text} footnote={time} />
    </Tappable>
  );
}

export function UnsentMessage({
  message,
  outbox,
}: {
  message: Unsent;
  outbox: Outbox;
}) {
  const { t } = useTranslation(['messages', 'common']);
  const progress = outbox.progressOf(message);
  const footnote = t(`thread.progress.${progress}`);
  const hasFailed = progress !== 'sending';
  useAnnouncement(hasFailed ? footnote : null);
  return (
    <>
      <Bubble
        look={hasFailed ? 'failed' : 'own'}
        text={message.text}
        footnote={footnote}
      />
      {hasFailed && (
        <Row gap={0} justify="flex-end" wrap>
          <Button
            kind="quiet"
            small
            label={t('thread.discard')}
            onPress={() => outbox.discard(message)}
          />
          <Button
            kind="quiet"
            small
            icon="refresh"
            label={t('common:retry')}
            onPress={() => outbox.attempt(message)}
          />
        </Row>
      )}
    </>
  );
}

export function MessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => withoutOffence(message.text));
  function report() {
    onClose();
    navigation.navigate('Report', { kind: 'message', id: message.id });
  }
  return (
    <ConfirmSheet
      title={t('thread.message')}
      confirm={{
        kind: 'danger',
        icon: 'flag-outline',
        label: t('thread.report'),
        onPress: report,
      }}
      onClose={onClose}
    >
      <Text selectable variant="field">
        {shown}
      </Text>
      {shown !== message.text && (
        <Button
          kind="outline"
          small
          icon="eye-outline"
          label={t('thread.reveal')}
          onPress={() => setShown(message.text)}
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: 12 } });
