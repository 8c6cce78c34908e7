import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DiscardGuard} from '../../../components/DiscardGuard';
import {TotalBar} from '../../../components/TotalBar';
import type {ImportReport} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import {describeAdditions} from '../importMessages';

interface ApplyBarProps {
  report: ImportReport;
  isPending: boolean;
  onApply: () => void;
}

/** Applies the import, after asking whether to leave out its refused rows. */
export function ApplyBar({report, isPending, onApply}: ApplyBarProps): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);
  const {added, changed, refused} = report.rowCounts;
  if (added + changed === 0) {
    return null;
  }
  const acceptedRows = formatCount(added + changed, 'row');
  const additions = describeAdditions(report.totals);

  function confirmApply(): void {
    setIsConfirming(false);
    onApply();
  }

  return (
    <>
      <TotalBar
        title={acceptedRows}
        subtitle={additions ? `New: ${additions}` : 'Changes only'}
        action={{
          label: 'Import',
          trailingIcon: undefined,
          isLoading: isPending,
          onPress: refused > 0 ? () => setIsConfirming(true) : onApply,
        }}
      />
      <DiscardGuard isDirty={!isPending} />
      {isConfirming && (
        <ConfirmSheet
          title={`Leave out ${formatCount(refused, 'refused row')}?`}
          message="You can fix the file and import it again later. Nothing will be doubled."
          confirm={{label: `Import ${acceptedRows}`, onPress: confirmApply}}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
