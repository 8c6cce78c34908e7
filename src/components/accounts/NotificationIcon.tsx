import type {ReactElement} from 'react';

import type {NotificationType} from '../../services/generatedApi';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';

const TILES: Record<NotificationType, {icon: IconName; tone: Tone}> = {
  overdue: {icon: 'time', tone: 'accent'},
  emptySlot: {icon: 'alert-circle', tone: 'danger'},
  routeSkipped: {icon: 'play-skip-forward', tone: 'warning'},
  visitCompleted: {icon: 'checkmark', tone: 'success'},
};

export function NotificationIcon({type}: {type: NotificationType}): ReactElement {
  return <IconTile {...TILES[type]} />;
}
