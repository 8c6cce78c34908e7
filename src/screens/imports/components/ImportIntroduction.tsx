import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Footer} from '../../../components/Footer';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ScrollBody} from '../../../components/ScrollBody';
import {Section} from '../../../components/Section';
import {TextButton} from '../../../components/TextButton';
import {useDevice} from '../../../hooks/useDevice';
import {useAppDispatch} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import type {ImportKind} from '../../../services/generatedApi';
import {getRemoteFile} from '../../../services/remoteFiles';
import {ExampleTable} from './ExampleTable';

interface Tip {
  icon: IconName;
  title: string;
  subtitle: string;
}

const EXAMPLE_ROWS_BY_KIND: Record<ImportKind, string[][]> = {
  products: [
    ['Name', 'Price', 'Cost', 'Case size'],
    ['Cola', '1.50', '0.55', '24'],
    ['Chips', '1.25', '0.40', '36'],
  ],
  machines: [
    ['Machine', 'Slot', 'Product', 'Capacity'],
    ['Lobby', 'A1', 'Cola', '10'],
    ['Lobby', 'A2', 'Chips', '12'],
  ],
};

const LAYOUT_TIP_BY_KIND: Record<ImportKind, Tip> = {
  products: {
    icon: 'list-outline',
    title: 'One row for each product',
    subtitle: 'A name is enough to start. You can match your own column titles.',
  },
  machines: {
    icon: 'list-outline',
    title: 'One row for each slot',
    subtitle: 'Or one for each machine, to add its slots later. Your own column titles work.',
  },
};

const COMMON_TIPS: Tip[] = [
  {
    icon: 'eye-outline',
    title: 'You check it first',
    subtitle: 'Nothing is saved until you confirm the preview.',
  },
  {
    icon: 'repeat-outline',
    title: 'Safe to repeat',
    subtitle: 'What you already have is updated, never doubled or deleted.',
  },
];

interface ImportIntroductionProps {
  kind: ImportKind;
  errorMessage: string | undefined;
  onChooseFile: () => void;
}

export function ImportIntroduction({
  kind,
  errorMessage,
  onChooseFile,
}: ImportIntroductionProps): ReactElement {
  const {sharing} = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function shareTemplate(): void {
    const template = dispatch(getRemoteFile('/imports/template', {kind}));
    sharing
      .shareCsv(`fillrun-${kind}.csv`, template)
      .catch(() =>
        showToast({message: 'Couldn’t get the template. Check your connection.', isError: true}),
      );
  }

  return (
    <>
      <ScrollBody>
        <ErrorNotice message={errorMessage} />
        <Section
          title="For example"
          action={
            <TextButton label="Get a template" icon="share-outline" onPress={shareTemplate} />
          }>
          <ExampleTable rows={EXAMPLE_ROWS_BY_KIND[kind]} />
        </Section>
        <ListGroup>
          {[LAYOUT_TIP_BY_KIND[kind], ...COMMON_TIPS].map(({icon, ...texts}) => (
            <ListRow key={icon} leading={<IconTile icon={icon} />} {...texts} />
          ))}
        </ListGroup>
      </ScrollBody>
      <Footer>
        <Button
          label="Choose a file"
          icon="document-text-outline"
          isFlexible
          onPress={onChooseFile}
        />
      </Footer>
    </>
  );
}
