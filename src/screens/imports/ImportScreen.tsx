import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/rootStack';
import {ImportIntroduction} from './components/ImportIntroduction';
import {ImportProgress} from './components/ImportProgress';
import {ImportResult} from './components/ImportResult';
import {ImportReview} from './components/ImportReview';
import {describeJobError} from './importMessages';
import {useImportJob} from './useImportJob';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactElement {
  const {kind} = route.params;
  const {job, ...state} = useImportJob(kind);
  const jobErrorMessage = job?.errorCode
    ? describeJobError(job.errorCode, job.errorRowNumber)
    : undefined;
  const errorMessage = state.errorMessage ?? jobErrorMessage;

  function renderStep(): ReactElement {
    if (state.isUploading) {
      return <ImportProgress phase="uploading" />;
    }
    if (!job || job.status === 'failed') {
      return (
        <ImportIntroduction
          kind={kind}
          errorMessage={errorMessage}
          onChooseFile={state.chooseFile}
        />
      );
    }
    if (job.status === 'ready') {
      return (
        <ImportReview
          job={job}
          errorMessage={errorMessage}
          isApplyPending={state.isApplyPending}
          onApply={() => state.applyJob(job.id)}
          onChooseFile={state.chooseFile}
        />
      );
    }
    if (job.status === 'applied') {
      return <ImportResult report={job.report} />;
    }
    return (
      <ImportProgress phase={job.status} progressPct={job.progressPct} error={state.pollingError} />
    );
  }

  return (
    <Screen title={`Import ${kind}`} subtitle={job?.fileName ?? 'From CSV or Excel'}>
      {renderStep()}
    </Screen>
  );
}
