import {Platform} from 'react-native';
import notifyKit, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import {lightColors} from '../../theme/colors';
import type {KeyValueStorage, PushGateway, PushMessage} from '../DeviceServices';
import {createEmitter} from '../emitter';
import {getInstallationId} from './installationId';
import {requestNotificationPermission} from './permissions';

async function showMessage(message: PushMessage): Promise<void> {
  const channel = {
    id: 'alerts',
    name: 'Machine and route alerts',
    importance: AndroidImportance.HIGH,
  };
  await notifyKit.createChannel(channel);
  await notifyKit.displayNotification({
    id: message.id,
    title: escapeMarkup(message.title),
    body: escapeMarkup(message.body),
    data: {message: JSON.stringify(message)},
    android: {channelId: channel.id, smallIcon: 'ic_notification', color: lightColors.primary},
    ios: {sound: 'default'},
  });
}

/** On Android, the library parses titles and bodies as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Call once at start-up: the library accepts a single background handler. */
export function createPushGateway(storage: KeyValueStorage): PushGateway {
  const taps = createEmitter<PushMessage>();

  function reportTap(notification: Notification | undefined): void {
    const message = notification?.data?.message;
    if (typeof message === 'string') {
      taps.emit(JSON.parse(message));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return {
    register: async () =>
      (await requestNotificationPermission()) ? getInstallationId(storage) : null,
    showMessage,
    onMessage(handler) {
      // A tap that launched the app can also arrive as an event. Opening its target twice is harmless.
      notifyKit.getInitialNotification().then(initial => reportTap(initial?.notification));
      return taps.subscribe(handler);
    },
  };
}
