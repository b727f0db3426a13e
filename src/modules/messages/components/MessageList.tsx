import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Message } from '@domain/records/messages';
import { dayOf } from '@domain/zones';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { sizes } from '@/theme/metrics';
import type { Outbox, Unsent } from '../hooks/useOutbox';
import {
  DayLine,
  MessageSheet,
  SentMessage,
  UnsentMessage,
} from './MessageRows';

type Line =
  | { kind: 'sent'; message: Message; opensDay: boolean }
  | { kind: 'unsent'; message: Unsent };

function linesOf(newestFirst: Message[], unsent: Unsent[], zone: string) {
  const days = newestFirst.map(({ sentAt }) => dayOf(sentAt, zone));
  const sent = newestFirst.map(
    (message, index): Line => ({
      kind: 'sent',
      message,
      opensDay: days[index] !== days[index + 1],
    }),
  );
  return [
    ...sent.reverse(),
    ...unsent.map((message): Line => ({ kind: 'unsent', message })),
  ];
}

const fromTheBottom = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

type Props = {
  /** Newest first. */
  messages: Message[];
  outbox: Outbox;
  zone: string;
  loadEarlier(): void;
};

export function MessageList({ messages, outbox, zone, loadEarlier }: Props) {
  const { t } = useTranslation('messages');
  const list = useRef<FlashListRef<Line>>(null);
  const [chosen, choose] = useState<Message | null>(null);
  const lines = useMemo(
    () => linesOf(messages, outbox.unsent, zone),
    [messages, outbox.unsent, zone],
  );
  const justWritten = outbox.unsent.at(-1)?.id;
  useEffect(() => {
    if (justWritten) {
      list.current?.scrollToEnd();
    }
  }, [justWritten]);

  if (lines.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.room}>
        <StateMessage
          icon="chatbubble-ellipses-outline"
          title={t('threads.silent')}
          text={t('thread.firstWords')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        ref={list}
        tabIndex={0}
        data={lines}
        keyExtractor={({ message }) => message.id}
        maintainVisibleContentPosition={fromTheBottom}
        onStartReached={loadEarlier}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.line}>
            {item.kind === 'unsent' ? (
              <UnsentMessage message={item.message} outbox={outbox} />
            ) : (
              <>
                {item.opensDay && (
                  <DayLine at={item.message.sentAt} zone={zone} />
                )}
                <SentMessage
                  message={item.message}
                  zone={zone}
                  onChoose={choose}
                />
              </>
            )}
          </View>
        )}
      />
      {chosen && <MessageSheet message={chosen} onClose={() => choose(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  content: { paddingHorizontal: sizes.gutter },
  line: { paddingBottom: 8 },
});
