import {type ReactElement, useState} from 'react';

import {RegionPickerSheet} from '../../../components/accounts/RegionPickerSheet';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {formatCurrency, formatTimeZone} from '../../../domain/regions';
import {useMembership} from '../../../hooks/useMembership';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import {useSaveSettings} from '../useSaveSettings';
import {NameSheet} from './NameSheet';
import {ThresholdSheet} from './ThresholdSheet';

export function OrganizationSection(): ReactElement {
  const {organization} = useMembership();
  const {saveOrganization} = useSaveSettings();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'name' | 'threshold' | 'timeZone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveTimeZone(timeZone: string): void {
    saveOrganization({timeZone}).then(
      () => showToast({message: 'Time zone saved'}),
      error => showToast({message: getErrorMessage(error), isError: true}),
    );
  }

  return (
    <Section title="Organization">
      <ListGroup>
        <ListRow
          title={organization.name}
          subtitle={formatCurrency(organization.currency)}
          leading={<IconTile icon="storefront-outline" />}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          title="Restock threshold"
          subtitle={`Low stock below ${organization.restockThresholdPct}%`}
          leading={<IconTile icon="speedometer-outline" />}
          onPress={() => setOpenSheet('threshold')}
        />
        <ListRow
          title="Time zone"
          subtitle={formatTimeZone(organization.timeZone)}
          leading={<IconTile icon="globe-outline" />}
          onPress={() => setOpenSheet('timeZone')}
        />
      </ListGroup>
      {openSheet === 'name' && (
        <NameSheet
          title="Organization name"
          initialName={organization.name}
          onSubmit={name => saveOrganization({name})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'threshold' && <ThresholdSheet onClose={closeSheet} />}
      {openSheet === 'timeZone' && (
        <RegionPickerSheet
          setting="timeZone"
          value={organization.timeZone}
          onSelect={saveTimeZone}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
