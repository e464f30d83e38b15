import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Secure storage for the one serialized session. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state once it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ImageViewProps {
  uri: string;
  resizeMode: 'contain' | 'cover';
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
  onError?: () => void;
}

/** Remote images over a disk cache that survives a restart. */
export interface ImageCache {
  ImageView: ComponentType<ImageViewProps>;
  prefetch(uris: string[]): void;
  clear(): Promise<void>;
}

export interface PickedPhoto {
  /** A local URI that React Native's Image can display. */
  uri: string;
  byteCount: number | undefined;
  /** The file, as the platform's FormData accepts it. */
  formPart: Parameters<FormData['append']>[1];
}

export type PhotoPickerResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickerResult>;
  openSystemSettings(): Promise<void>;
}

export interface ThreadNotification {
  /** The thread that a press opens. A newer notification for it replaces the older one. */
  threadId: string;
  title: string;
  body: string;
}

export interface LocalNotifications {
  /** Creates the Android channel under its translated name and asks for permission. Resolves when denied, too. */
  requestPermission(channelName: string): Promise<void>;
  /** Does nothing without permission. */
  show(notification: ThreadNotification): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (threadId: string) => void): Unsubscribe;
}

export interface ShareSheet {
  share(content: { message: string; url: string }): Promise<void>;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

export interface PushGateway {
  register(): Promise<string | null>;
  onReceive(listener: (notification: ThreadNotification) => void): Unsubscribe;
}

/** Everything outside the app's own code. An entry point passes it to `<App>`. */
export interface Device {
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  imageCache: ImageCache;
  photoPicker: PhotoPicker;
  localNotifications: LocalNotifications;
  shareSheet: ShareSheet;
  crashReporter: CrashReporter;
  /** Absent until a push vendor is chosen. */
  pushGateway?: PushGateway;
}
