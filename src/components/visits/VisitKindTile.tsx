import type {ReactElement} from 'react';

import type {VisitKind} from '../../services/generatedApi';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';

const TILE_BY_KIND: Record<VisitKind, {icon: IconName; tone: Tone}> = {
  service: {icon: 'checkmark', tone: 'success'},
  leveling: {icon: 'options-outline', tone: 'accent'},
  skipped: {icon: 'play-skip-forward', tone: 'neutral'},
};

export function VisitKindTile({kind}: {kind: VisitKind}): ReactElement {
  return <IconTile {...TILE_BY_KIND[kind]} />;
}
