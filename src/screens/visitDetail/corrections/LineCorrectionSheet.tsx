import {type ReactElement, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {Divider} from '../../../components/Divider';
import {FormSheet} from '../../../components/FormSheet';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Column} from '../../../components/Stack';
import {getCorrectedQuantities} from '../../../domain/lineCorrection';
import {type LineQuantities, validateVisitLine} from '../../../domain/visitLines';
import {useMembership} from '../../../hooks/useMembership';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import {
  useCorrectVisitLineMutation,
  type Visit,
  type VisitLine,
} from '../../../services/generatedApi';
import {formatMoney} from '../../../utils/formatNumbers';
import {CORRECTION_ERROR_MESSAGES} from './errorMessages';
import {PriceCorrectionSheet} from './PriceCorrectionSheet';
import {QuantityFields} from './QuantityFields';

/** On a swap, the count and the price are the old product's, and the fill is the new one's. */
function describeLine({
  productName,
  swappedFromProductName,
  expected,
  capacity,
}: VisitLine): string {
  const products = swappedFromProductName
    ? `${swappedFromProductName} → ${productName}`
    : productName;
  return `${products}\nExpected ${expected} of ${capacity}`;
}

interface LineCorrectionSheetProps {
  visit: Visit;
  line: VisitLine;
  onClose: () => void;
}

export function LineCorrectionSheet({
  visit,
  line,
  onClose,
}: LineCorrectionSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const showToast = useToast();
  const [correctLine, {isLoading, error}] = useCorrectVisitLineMutation();
  const [edits, setEdits] = useState<Partial<LineQuantities>>({});
  const [isCorrectingPrice, setIsCorrectingPrice] = useState(false);
  const {slotId, counted, removed, filled} = line;
  const quantities = getCorrectedQuantities(line, visit.kind, edits);
  const isDirty = !shallowEqual(quantities, {counted, removed, filled});

  async function saveCorrection(): Promise<void> {
    const result = await correctLine({
      id: visit.id,
      lineCorrectionInputRequest: {slotId, ...quantities},
    });
    if (!result.error) {
      showToast({message: `${line.slotCode} corrected`});
      onClose();
    }
  }

  return (
    <FormSheet
      title={`Correct ${line.slotCode}`}
      subtitle={describeLine(line)}
      isDirty={isDirty}
      error={error && getErrorMessage(error, CORRECTION_ERROR_MESSAGES)}
      submit={{
        label: 'Save correction',
        isLoading,
        isDisabled: !isDirty || validateVisitLine(quantities, line.capacity) !== null,
        onPress: saveCorrection,
      }}
      onClose={onClose}>
      <QuantityFields
        line={line}
        visitKind={visit.kind}
        quantities={quantities}
        onChange={changes => setEdits({...edits, ...changes})}
      />
      {visit.kind === 'service' && (
        <Column>
          <Divider />
          <ListRow
            title="Correct the price"
            subtitle={`Sold at ${formatMoney(line.unitPrice, currency)} each`}
            leading={<IconTile icon="pricetag-outline" />}
            onPress={() => setIsCorrectingPrice(true)}
          />
        </Column>
      )}
      {isCorrectingPrice && (
        <PriceCorrectionSheet
          visitId={visit.id}
          line={line}
          onSaved={isDirty ? () => setIsCorrectingPrice(false) : onClose}
          onCancel={() => setIsCorrectingPrice(false)}
        />
      )}
    </FormSheet>
  );
}
