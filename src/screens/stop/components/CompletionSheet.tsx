import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {Button, type ButtonProps} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {getUncountedSlots, type VisitDraft} from '../../../domain/visitDraft';
import {countRemainingAsEmpty, countRemainingAsFull} from '../../../domain/visitDraftEdits';
import {getShortages, needsConfirmation, resolveShortages} from '../../../domain/visitDraftFills';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {getProductName} from '../../../features/visits/visitMessages';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useAppSelector} from '../../../hooks/useStore';
import {formatCount} from '../../../utils/formatNumbers';

interface Question {
  title: string;
  /** The slots or products that the question is about. */
  subjects: string;
  explanation: string;
  answers: ButtonProps[];
}

interface CompletionSheetProps {
  initialDraft: VisitDraft;
  /** Receives the draft with the answers applied. Going back drops them. */
  onComplete: (draft: VisitDraft) => void;
  onClose: () => void;
}

/** Asks about fills that exceed the kit, then about uncounted slots. */
export function CompletionSheet({
  initialDraft,
  onComplete,
  onClose,
}: CompletionSheetProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const [draft, setDraft] = useState(initialDraft);
  const shortages = [...getShortages(draft)];
  const uncountedSlots = getUncountedSlots(draft);

  function applyAnswer(nextDraft: VisitDraft): void {
    if (needsConfirmation(nextDraft)) {
      setDraft(nextDraft);
    } else {
      onComplete(nextDraft);
    }
  }

  // "These are full" after a first fill would take nothing from the kit.
  const firstFillAnswers = uncountedSlots.every(slot => slot.level === 0)
    ? [
        {
          label: 'I filled them from empty',
          onPress: () => applyAnswer(countRemainingAsEmpty(draft)),
        },
      ]
    : [];
  const shortageQuestion: Question = {
    title: 'Did you have spares?',
    subjects: shortages
      .map(([productId, units]) => `${getProductName(productsById, productId)}: ${units} short`)
      .join('\n'),
    explanation:
      'These fills need more than your kit held. Stock that is recorded but never loaded would later count as sold.',
    answers: [
      {
        label: 'Only what the kit held',
        onPress: () => applyAnswer(resolveShortages(draft, 'noneLeft')),
      },
      {
        label: 'I filled up with spares',
        onPress: () => applyAnswer(resolveShortages(draft, 'hasSpares')),
      },
    ],
  };
  const uncountedQuestion: Question = {
    title: `${formatCount(uncountedSlots.length, 'slot')} not counted`,
    subjects: uncountedSlots.map(slot => slot.code).join(', '),
    explanation:
      'A full slot is saved at its capacity, with nothing added. An uncounted slot keeps its level, and its sales are booked at the next count.',
    answers: [
      ...firstFillAnswers,
      {label: 'These are full', onPress: () => onComplete(countRemainingAsFull(draft))},
      {label: 'Leave uncounted', onPress: () => onComplete(draft)},
    ],
  };
  const question = shortages.length > 0 ? shortageQuestion : uncountedQuestion;
  // The second question's buttons replace the first's, so a double tap must not answer both.
  const isQuestionNew = useDebouncedValue(question.title) !== question.title;

  return (
    <Sheet
      title={question.title}
      onClose={onClose}
      footer={
        <Column gap="sm" isFlexible>
          {question.answers.map(answer => (
            <Button key={answer.label} variant="secondary" isDisabled={isQuestionNew} {...answer} />
          ))}
          <Button label="Go back" variant="neutral" onPress={onClose} />
        </Column>
      }>
      <AppText variant="bodyStrong">{question.subjects}</AppText>
      <AppText color="textMuted">{question.explanation}</AppText>
    </Sheet>
  );
}
