import {type ReactElement, useState} from 'react';

import {ListGroup} from '../../../components/ListGroup';
import {Notice} from '../../../components/Notice';
import {SwitchRow} from '../../../components/SwitchRow';
import type {DraftLine} from '../../../domain/visitDraft';
import {getWasteUnits} from '../../../domain/visitDraftEdits';
import {UnitsRemovedRow} from './UnitsRemovedRow';

interface OldStockFieldsProps {
  line: DraftLine;
  removed: number;
  onChange: (removed: number) => void;
}

/** Asks whether a swap takes the old product out, and how many units. */
export function OldStockFields({line, removed, onChange}: OldStockFieldsProps): ReactElement {
  const [isStockRemoved, setIsStockRemoved] = useState(removed > 0);

  function handleSwitch(isOn: boolean): void {
    setIsStockRemoved(isOn);
    onChange(isOn ? line.counted : getWasteUnits(line));
  }

  return (
    <>
      <ListGroup>
        <SwitchRow title="Old stock removed" value={isStockRemoved} onChange={handleSwitch} />
        {isStockRemoved && (
          <UnitsRemovedRow value={removed} max={line.counted} onChange={onChange} />
        )}
      </ListGroup>
      {removed < line.counted && (
        <Notice
          tone="warning"
          message={`The ${line.counted - removed} left in the slot will count as the new product.`}
        />
      )}
    </>
  );
}
