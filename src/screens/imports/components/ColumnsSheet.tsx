import {type ReactElement, useState} from 'react';

import {FormSheet} from '../../../components/FormSheet';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {getErrorMessage} from '../../../services/errorMessages';
import {
  type ImportField,
  type ImportJob,
  usePreviewImportMutation,
} from '../../../services/generatedApi';
import {
  FIELD_GROUPS_BY_KIND,
  FIELD_LABELS,
  getColumnTitle,
  NAME_FIELD_BY_KIND,
} from '../importFields';
import {ColumnPickerSheet} from './ColumnPickerSheet';

interface ColumnsSheetProps {
  job: ImportJob;
  onClose: () => void;
}

export function ColumnsSheet({job, onClose}: ColumnsSheetProps): ReactElement {
  const [previewImport, {error, isLoading}] = usePreviewImportMutation();
  const [assignments, setAssignments] = useState(job.assignments);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const nameField = NAME_FIELD_BY_KIND[job.kind];

  function getColumnIndexes(field: ImportField): number[] {
    return assignments.find(assignment => assignment.field === field)?.columnIndexes ?? [];
  }

  function assignColumns(field: ImportField, columnIndexes: number[]): void {
    const others = assignments.filter(assignment => assignment.field !== field);
    setAssignments(columnIndexes.length > 0 ? [...others, {field, columnIndexes}] : others);
  }

  async function submitAssignments(): Promise<void> {
    const result = await previewImport({id: job.id, importOptionsInputRequest: {assignments}});
    if (!result.error) {
      onClose();
    }
  }

  function renderField(field: ImportField): ReactElement {
    const titles = getColumnIndexes(field).map(index => `“${getColumnTitle(job.columns, index)}”`);
    const isRequired = field === nameField;
    return (
      <ListRow
        key={field}
        title={FIELD_LABELS[field]}
        subtitle={titles.join(' + ') || (isRequired ? 'Choose a column' : 'Not in this file')}
        leading={
          titles.length > 0 ? (
            <IconTile icon="checkmark" tone="success" size={32} />
          ) : (
            <IconTile
              icon={isRequired ? 'alert' : 'remove'}
              tone={isRequired ? 'warning' : 'neutral'}
              size={32}
            />
          )
        }
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <FormSheet
      title="Match columns"
      subtitle="Choose where each value is in your file."
      isDirty={JSON.stringify(assignments) !== JSON.stringify(job.assignments)}
      error={error && getErrorMessage(error)}
      submit={{
        label: 'Show preview',
        isLoading,
        isDisabled: getColumnIndexes(nameField).length === 0,
        onPress: submitAssignments,
      }}
      onClose={onClose}>
      {FIELD_GROUPS_BY_KIND[job.kind].map(({title, fields}) => (
        <Section key={title} title={title}>
          <ListGroup>{fields.map(renderField)}</ListGroup>
        </Section>
      ))}
      {editedField && (
        <ColumnPickerSheet
          field={editedField}
          columns={job.columns}
          selectedIndexes={getColumnIndexes(editedField)}
          onChange={columnIndexes => assignColumns(editedField, columnIndexes)}
          onClose={() => setEditedField(null)}
        />
      )}
    </FormSheet>
  );
}
