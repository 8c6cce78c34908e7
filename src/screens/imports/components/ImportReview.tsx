import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {ScrollBody} from '../../../components/ScrollBody';
import {Row} from '../../../components/Stack';
import type {ImportJob} from '../../../services/generatedApi';
import {NAME_FIELD_BY_KIND} from '../importFields';
import {ApplyBar} from './ApplyBar';
import {ColumnsSheet} from './ColumnsSheet';
import {DefaultsSheet} from './DefaultsSheet';
import {PreviewList} from './PreviewList';
import {PreviewNotices} from './PreviewNotices';

interface ImportReviewProps {
  job: ImportJob;
  errorMessage: string | undefined;
  isApplyPending: boolean;
  onApply: () => void;
  onChooseFile: () => void;
}

/** A job that waits for the manager: its preview, and the options that change it. */
export function ImportReview({
  job,
  errorMessage,
  isApplyPending,
  onApply,
  onChooseFile,
}: ImportReviewProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'columns' | 'defaults' | null>(null);
  const {report} = job;
  return (
    <>
      {report ? (
        <>
          <PreviewList report={report} sheetName={job.sheetName}>
            <Row isWrapping>
              <Chip label="Columns" onPress={() => setOpenSheet('columns')} />
              <Chip label="Defaults" onPress={() => setOpenSheet('defaults')} />
              <Chip label="Other file" onPress={onChooseFile} />
            </Row>
            <ErrorNotice message={errorMessage} />
            <PreviewNotices report={report} onOpenDefaults={() => setOpenSheet('defaults')} />
          </PreviewList>
          <ApplyBar report={report} isPending={isApplyPending} onApply={onApply} />
        </>
      ) : (
        <ScrollBody>
          <EmptyState
            icon="grid-outline"
            tone={errorMessage ? 'warning' : 'accent'}
            title={errorMessage ? 'No preview yet' : 'Which column has the names?'}
            message={
              errorMessage ??
              `Show Fillrun where to find each ${NAME_FIELD_BY_KIND[job.kind]}’s name. You can combine several columns.`
            }>
            <Button label="Match columns" onPress={() => setOpenSheet('columns')} />
            <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
          </EmptyState>
        </ScrollBody>
      )}
      {openSheet === 'columns' && <ColumnsSheet job={job} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'defaults' && <DefaultsSheet job={job} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
