import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconTile} from '../IconTile';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {ProgressBar} from '../ProgressBar';
import {Column, Row} from '../Stack';
import type {FirstRunStep} from './useFirstRunSteps';

export function FirstRunChecklist({steps}: {steps: FirstRunStep[]}): ReactElement {
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <ListGroup>
      <Column gap="md" style={styles.header}>
        <Row>
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              Get ready to drive
            </AppText>
          </Column>
          <AppText variant="secondaryStrong" color="textMuted">
            {doneCount} of {steps.length} done
          </AppText>
        </Row>
        <ProgressBar value={doneCount} total={steps.length} />
      </Column>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          title={step.title}
          subtitle={step.isDone ? 'Done' : step.hint}
          titleColor={step.isDone ? 'textMuted' : 'text'}
          leading={
            step.isDone ? (
              <IconTile icon="checkmark" tone="success" />
            ) : (
              <IconTile text={String(index + 1)} />
            )
          }
          onPress={step.open}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.lg},
});
