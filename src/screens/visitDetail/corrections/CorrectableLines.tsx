import {type ReactElement, useState} from 'react';

import type {Visit} from '../../../services/generatedApi';
import {LineTable} from '../components/LineTable';
import {LineCorrectionSheet} from './LineCorrectionSheet';

export function CorrectableLines({visit}: {visit: Visit}): ReactElement {
  const [slotId, setSlotId] = useState<string | null>(null);
  const openLine = visit.lines.find(line => line.slotId === slotId);
  return (
    <>
      <LineTable visit={visit} onCorrect={setSlotId} />
      {openLine && (
        <LineCorrectionSheet visit={visit} line={openLine} onClose={() => setSlotId(null)} />
      )}
    </>
  );
}
