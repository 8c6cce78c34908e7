import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {useDevice} from '../../hooks/useDevice';
import {getErrorMessage} from '../../services/errorMessages';
import {
  api,
  type ImportInputRequest,
  type ImportJob,
  type ImportKind,
  type ImportStatus,
  useApplyImportMutation,
  useUploadImportMutation,
} from '../../services/generatedApi';
import {FILE_TOO_LARGE_MESSAGE, MAX_FILE_MEGABYTES} from './importMessages';

const POLLING_INTERVAL_MS = 700;
const RUNNING_STATUSES: (ImportStatus | undefined)[] = ['reading', 'previewing', 'applying'];

interface ImportJobState {
  /** Undefined until a file has been uploaded. */
  job: ImportJob | undefined;
  isUploading: boolean;
  isApplyPending: boolean;
  /** Why the last pick, upload or apply failed. */
  errorMessage: string | undefined;
  pollingError: unknown;
  chooseFile: () => void;
  applyJob: (jobId: string) => void;
}

/** Uploads a spreadsheet, and polls its job while the server works on it. */
export function useImportJob(kind: ImportKind): ImportJobState {
  const {sharing} = useDevice();
  const [uploadImport, upload] = useUploadImportMutation();
  const [applyImport, apply] = useApplyImportMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const jobArgs = upload.data ? {id: upload.data.id} : skipToken;
  const query = api.endpoints.getImport.useQueryState(jobArgs);
  const job = query.currentData ?? upload.data;
  const isRunning = apply.isLoading || RUNNING_STATUSES.includes(job?.status);
  api.endpoints.getImport.useQuerySubscription(jobArgs, {
    // After a failed poll, the job's status is unknown.
    pollingInterval: isRunning || query.error ? POLLING_INTERVAL_MS : 0,
  });

  async function uploadPickedFile(): Promise<void> {
    const file = await sharing.pickSpreadsheet();
    if (!file) {
      return;
    }
    if ((file.byteCount ?? 0) > MAX_FILE_MEGABYTES * 1e6) {
      setErrorMessage(FILE_TOO_LARGE_MESSAGE);
      return;
    }
    const form = file.createUploadForm();
    form.append('kind', kind);
    // The generated type lists the parts of the multipart body, which must be sent as FormData.
    await uploadImport({importInputRequest: form as unknown as ImportInputRequest}).unwrap();
  }

  function reportFailure(action: Promise<unknown>): void {
    action.catch(error =>
      setErrorMessage(getErrorMessage(error, {request_too_large: FILE_TOO_LARGE_MESSAGE})),
    );
  }

  return {
    job,
    isUploading: upload.isLoading,
    isApplyPending: apply.isLoading,
    errorMessage,
    pollingError: query.error,
    chooseFile() {
      setErrorMessage(undefined);
      reportFailure(uploadPickedFile());
    },
    applyJob(id) {
      setErrorMessage(undefined);
      reportFailure(applyImport({id, applyImportInputRequest: {skipRefusedRows: true}}).unwrap());
    },
  };
}
