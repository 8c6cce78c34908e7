import {useMemo} from 'react';

import {useAppSelector} from '../../hooks/useStore';
import type {Kit} from '../../services/generatedApi';
import {type KitProgress, selectKitProgress} from './progressSelectors';

export function useKitProgress(kit: Kit): KitProgress {
  const kits = useMemo(() => [kit], [kit]);
  return useAppSelector(state => selectKitProgress(state, kits));
}
