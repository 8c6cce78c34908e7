import type {ReactElement} from 'react';

import {Chip} from '../../../components/Chip';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {MAX_COLUMN_COUNT} from '../../../domain/slotCodes';
import {MAX_CAPACITY} from '../../../domain/slotDrafts';
import {
  type CodeStyle,
  formatSlotCode,
  type GridOptions,
  MAX_ROW_COUNT,
} from '../../../domain/slotLayouts';

const CODE_STYLES: CodeStyle[] = ['letters', 'numbers'];
const NUMBER_FIELDS = [
  {name: 'rowCount', title: 'Rows', subtitle: 'Shelves', max: MAX_ROW_COUNT},
  {name: 'columnCount', title: 'Columns', subtitle: 'Slots on a shelf', max: MAX_COLUMN_COUNT},
  {name: 'capacity', title: 'Units per slot', subtitle: 'For new slots', max: MAX_CAPACITY},
] as const;

interface GridFieldsProps {
  options: GridOptions;
  onChange: (options: GridOptions) => void;
}

export function GridFields({options, onChange}: GridFieldsProps): ReactElement {
  const {codeStyle, rowCount, columnCount} = options;
  const firstCode = formatSlotCode(codeStyle, 0, 0);
  const lastCode = formatSlotCode(codeStyle, rowCount - 1, columnCount - 1);
  return (
    <ListGroup>
      {NUMBER_FIELDS.map(({name, title, subtitle, max}) => (
        <ListRow
          key={name}
          title={title}
          subtitle={subtitle}
          trailing={
            <Stepper
              label={title}
              value={options[name]}
              min={1}
              max={max}
              onChange={value => onChange({...options, [name]: value})}
            />
          }
        />
      ))}
      <ListRow
        title="Codes"
        subtitle={`${firstCode} to ${lastCode}`}
        trailing={
          <Row role="radiogroup" aria-label="Codes">
            {CODE_STYLES.map(style => (
              <Chip
                key={style}
                role="radio"
                label={`${formatSlotCode(style, 0, 0)} …`}
                isSelected={style === codeStyle}
                onPress={() => onChange({...options, codeStyle: style})}
              />
            ))}
          </Row>
        }
      />
    </ListGroup>
  );
}
