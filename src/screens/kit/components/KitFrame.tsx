import {type ReactElement, type ReactNode, useState} from 'react';

import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {NumberedStop} from '../../../domain/kitStops';
import {MachinePickLists} from './MachinePickLists';

const SEGMENTS = [
  {value: 'product', label: 'By product'},
  {value: 'machine', label: 'By machine'},
] as const;

interface KitFrameProps {
  subtitle: string;
  progress: ReactNode;
  productList: ReactNode;
  pendingStops: readonly NumberedStop[];
  /** Floats over either list. */
  children?: ReactNode;
}

export function KitFrame({
  subtitle,
  progress,
  productList,
  pendingStops,
  children,
}: KitFrameProps): ReactElement {
  const [grouping, setGrouping] = useState<'product' | 'machine'>('product');
  return (
    <Screen
      title="Kit"
      subtitle={subtitle}
      headerContent={
        <>
          <SegmentedControl segments={SEGMENTS} value={grouping} onChange={setGrouping} />
          {progress}
        </>
      }>
      {grouping === 'product' ? productList : <MachinePickLists stops={pendingStops} />}
      {children}
    </Screen>
  );
}
