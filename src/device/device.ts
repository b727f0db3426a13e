import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Point } from '@domain/geo';
import type { PhotoPurpose } from '@domain/records/photos';

type Unsubscribe = () => void;

export type DeviceProblem = { problem: 'denied' | 'unavailable' };

export type LocalPhoto = { uri: string; source: 'camera' | 'library' };

/** A centre, and the degrees that the view spans. */
export type MapArea = Point & { latSpan: number; lngSpan: number };

export type MapPin = {
  id: string;
  point: Point;
  label: string;
  /** Drawn with its centre on the point. */
  view: ReactElement;
  onPress?: () => void;
};

export type MapProps = {
  label: string;
  /** The map moves here whenever these numbers change. */
  area: MapArea;
  pins: MapPin[];
  circle?: { centre: Point; radiusKm: number };
  /** A still map is a picture: it takes no gestures. */
  still?: boolean;
  /** Called when the user ends a pan or a zoom. */
  onAreaChange?: (area: MapArea) => void;
  onPressPoint?: (point: Point) => void;
  style?: StyleProp<ViewStyle>;
};

/** Picks a wall-clock time in quarter hours; zones are the domain's business. */
export type TimePickerProps = {
  label: string;
  /** Minutes after midnight. */
  minute: number;
  locale: string;
  onChange: (minute: number) => void;
};

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export type PlatformCredential = {
  idToken: string;
  /** Apple only: the raw nonce, and the code that lets us revoke access. */
  nonce?: string;
  authorizationCode?: string;
  name?: string;
};

/** Everything the app asks of the phone. The entry point hands one in. */
export type Device = {
  clock: {
    now(): number;
    /** Fires when the clock may have been reset, such as on waking. */
    onJump(listener: () => void): Unsubscribe;
  };
  /** Reports the current state first, then each change. */
  watchNetwork(listener: (online: boolean) => void): Unsubscribe;
  locate(): Promise<Point | DeviceProblem>;
  photos: {
    /** An empty list means that the user backed out. */
    pick(
      source: LocalPhoto['source'],
      most: number,
      purpose: PhotoPurpose,
    ): Promise<LocalPhoto[] | DeviceProblem>;
    /** The file as base64, or null once the system has cleared it away. */
    read(uri: string): Promise<string | null>;
  };
  Map: ComponentType<MapProps>;
  TimePicker: ComponentType<TimePickerProps>;
  notifications: {
    permission(): Promise<NotificationPermission>;
    ask(): Promise<NotificationPermission>;
    show(notification: {
      id: string;
      title: string;
      body: string;
      /** The name of the group in the system's notification settings. */
      channelName: string;
      /** The in-app path that a tap opens. */
      path: string;
    }): Promise<void>;
    /** Also reports the tap that launched the app. */
    onOpen(listener: (path: string) => void): Unsubscribe;
  };
  platformSignIn: {
    provider: 'apple' | 'google';
    /** Null when the user backs out. */
    start(): Promise<PlatformCredential | null>;
    forget(): Promise<void>;
  };
  /** Has the system's own dialogs, pickers and bars take the app's theme. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
  shareFile(file: { name: string; type: string; text: string }): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  reportCrash(error: unknown): void;
};
