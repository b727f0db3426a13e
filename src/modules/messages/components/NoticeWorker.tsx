import {
  NavigationContainerRefContext,
  useLinkTo,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { wordNotice } from '@domain/notices';
import { arrivals } from '@domain/notices/arrivals';
import { wantsPush } from '@domain/notices/wantsPush';
import { paths } from '@domain/paths';
import { unreadNotices } from '@domain/queries/core';
import type { Notice } from '@domain/records/messages';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import type { Routes } from '@/navigation/routes';
import { useBackend, useDevice } from '@/providers/outside';
import { markNoticesRead } from '@/services/notices.service';
import { useIsInFront } from '../hooks/useIsInFront';

function useBanners(unread: Notice[] | undefined) {
  const { t } = useTranslation('messages');
  const { notifications, reportCrash } = useDevice();
  const { locale } = useFormat();
  const { noticeSettings, isHost } = useMe();
  const navigation = useContext(NavigationContainerRefContext);
  const isInFront = useIsInFront();
  const known = useRef<Notice[]>(undefined);

  function isBeingRead({ path }: Notice) {
    const route = navigation?.getCurrentRoute();
    return (
      isInFront &&
      route?.name === 'Thread' &&
      path === paths.thread((route.params as Routes['Thread']).bookingId)
    );
  }

  // The system asks only once, so the question waits until its point is plain:
  // when the first notice arrives, as after booking, or once a car is listed.
  async function mayNotify() {
    const permission = await notifications.permission();
    const asks = permission === 'unasked' && isInFront;
    return (asks ? await notifications.ask() : permission) === 'granted';
  }
  const askHost = useEffectEvent(mayNotify);
  useEffect(() => {
    if (isHost) {
      askHost().catch(reportCrash);
    }
  }, [isHost, reportCrash]);

  const announce = useEffectEvent(async (notices: Notice[]) => {
    const wanted = notices.filter(
      notice => wantsPush(noticeSettings, notice.kind) && !isBeingRead(notice),
    );
    if (wanted.length > 0 && (await mayNotify())) {
      for (const notice of wanted) {
        await notifications.show({
          ...wordNotice(notice, locale),
          id: notice.id,
          path: notice.path,
          channelName: t('inbox.channel'),
        });
      }
    }
  });
  useEffect(() => {
    if (unread) {
      announce(arrivals(known.current ?? unread, unread)).catch(reportCrash);
      known.current = unread;
    }
  }, [unread, reportCrash]);
}

/** Shows notices as they arrive, whatever screen is open, and follows a tap on one. */
export function NoticeWorker() {
  const { notifications } = useDevice();
  const backend = useBackend();
  const linkTo = useLinkTo();
  const { data: unread } = useList(unreadNotices(useMe().id));
  useBanners(unread);

  const follow = useEffectEvent((path: string) => {
    linkTo(`/${path}`);
    void markNoticesRead(
      backend,
      unread?.filter(notice => notice.path === path) ?? [],
    );
  });
  useEffect(() => notifications.onOpen(path => follow(path)), [notifications]);
  return null;
}
