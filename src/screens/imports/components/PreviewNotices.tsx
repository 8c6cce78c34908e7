import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import type {ImportReport, RefusalCause} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

/** The refusals that a default resolves without an edit of the file. */
const REMEDIES = [
  {
    matchesCause: ({code, field}: RefusalCause) => code === 'missing_value' && field === 'price',
    message: 'Some products have no price.',
    label: 'Set a price',
  },
  {
    matchesCause: ({code, field}: RefusalCause) =>
      code === 'unknown_product' && field === 'product',
    message: 'Some products are new, and need a price.',
    label: 'Set a price',
  },
  {
    matchesCause: ({code, field}: RefusalCause) => code === 'missing_value' && field === 'capacity',
    message: 'Some slots have no capacity.',
    label: 'Set a capacity',
  },
  {
    matchesCause: ({code}: RefusalCause) => code === 'ambiguous_number',
    message: 'Some amounts can be read in two ways.',
    label: 'Set a format',
  },
];

interface PreviewNoticesProps {
  report: ImportReport;
  onOpenDefaults: () => void;
}

export function PreviewNotices({report, onOpenDefaults}: PreviewNoticesProps): ReactElement {
  const causes = report.rows.flatMap(row => row.cause ?? []);
  const {keptProductCount} = report.totals;
  return (
    <>
      {REMEDIES.filter(remedy => causes.some(remedy.matchesCause)).map(({message, label}) => (
        <Notice
          key={message}
          tone="warning"
          message={message}
          action={{label, onPress: onOpenDefaults}}
        />
      ))}
      {keptProductCount > 0 && (
        <Notice
          tone="accent"
          message={`The product stays as it is in ${formatCount(keptProductCount, 'slot')} that a driver has visited. To change it, plan a swap in the machine’s editor.`}
        />
      )}
    </>
  );
}
