import {MAX_PHOTO_COUNT} from '../../domain/visitDraft';
import type {Upload} from '../../features/uploads/uploadSelectors';
import type {MessagesByCode} from '../../services/errorMessages';
import type {ErrorDetail} from '../../services/generatedApi';

const MAX_REASON_COUNT = 3;

const REASONS: MessagesByCode = {
  capacity_exceeded: 'The count plus the fill is more than the slot holds.',
  counted_exceeds_capacity: 'The count is more than the slot holds.',
  removed_exceeds_counted: 'More was removed than was counted.',
  unknown_slot: 'This slot is no longer in the machine.',
  unknown_product: 'This product is no longer available.',
  unknown_machine: 'This machine is no longer on your routes. Ask a manager to add it, then retry.',
  timestamp_too_early: 'The phone’s date was wrong during this visit.',
  visit_conflict: 'This visit was already uploaded with other numbers. A manager can correct them.',
  does_not_exist: 'Its route or one of its stops is no longer yours. Your visits aren’t affected.',
  file_unreadable: 'This photo is no longer on the phone.',
  invalid_image: 'This photo is damaged.',
  too_many_photos: `The visit already has ${MAX_PHOTO_COUNT} photos.`,
  too_many_pixels: 'This photo is too large to send.',
  request_too_large: 'This is too large to send.',
  permission_denied: 'Your role doesn’t allow this. Ask a manager, then retry.',
};

/** Returns the code of the slot that an `attr` such as lines.3.filled refers to. */
function findSlotCode(upload: Upload, attr: string | null): string | undefined {
  const [field, index] = attr?.split('.') ?? [];
  if (upload.collection !== 'visits' || field !== 'lines') {
    return undefined;
  }
  const {lines, machine} = upload.entry;
  return machine.slots.find(slot => slot.id === lines[Number(index)]?.slotId)?.code;
}

function describeError(upload: Upload, {code, detail, attr}: ErrorDetail): string {
  const reason = REASONS[code] ?? `Fillrun didn’t accept this: ${detail}`;
  const slotCode = findSlotCode(upload, attr);
  return slotCode ? `${slotCode}: ${reason}` : reason;
}

/** The server's reasons for refusing `upload` in the driver's words, one a line. */
export function describeRefusal(upload: Upload): string {
  const reasons = upload.entry.errors.map(error => describeError(upload, error));
  const hiddenCount = reasons.length - MAX_REASON_COUNT;
  const summary = hiddenCount > 0 ? [`And ${hiddenCount} more.`] : [];
  return [...reasons.slice(0, MAX_REASON_COUNT), ...summary].join('\n');
}
