import {act, screen} from '@testing-library/react-native';

import type {Role, Visit} from '../../src/services/generatedApi';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone} from './createTestPhone';
import {createJsonResponse} from './FakeBackend';
import {buildMember} from './records';
import {renderApp} from './renderApp';
import {buildVisit} from './visitRecords';

/** Opens 'visit-1' by tapping a notification of it. */
export async function openVisitDetail({controls}: TestPhone): Promise<void> {
  const message = {
    id: 'notification-1',
    title: '',
    body: '',
    machineId: 'machine-1',
    visitId: 'visit-1',
  };
  await act(() => controls.messageTaps.emit(message));
  await screen.findByRole('button', {name: 'Open machine'});
}

export async function renderVisitDetail(
  role: Role,
  fields: Partial<Visit> = {},
): Promise<TestPhone> {
  const backend = createFakeBackend({member: buildMember({role})});
  backend.setRoute('GET /visits/:id', () => createJsonResponse(buildVisit(fields)));
  const phone = await renderApp({backend});
  await screen.findByRole('tab', {name: 'Machines'});
  await openVisitDetail(phone);
  return phone;
}
