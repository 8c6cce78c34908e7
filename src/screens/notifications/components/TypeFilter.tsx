import {type ReactElement, useState} from 'react';

import {NotificationIcon} from '../../../components/accounts/NotificationIcon';
import {Chip} from '../../../components/Chip';
import {IconTile} from '../../../components/IconTile';
import {OptionRow} from '../../../components/OptionRow';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {listReceivedTypes, NOTIFICATION_TYPE_LABELS} from '../../../domain/notificationTypes';
import {useUnreadCount} from '../../../features/notifications/useUnreadCount';
import {useMembership} from '../../../hooks/useMembership';
import type {NotificationType} from '../../../services/generatedApi';
import {formatInteger} from '../../../utils/formatNumbers';

/** Undefined stands for all types. */
type TypeChoice = NotificationType | undefined;

function getLabel(type: TypeChoice): string {
  return type ? NOTIFICATION_TYPE_LABELS[type] : 'All types';
}

interface TypeOptionProps {
  type: TypeChoice;
  isSelected: boolean;
  onPress: () => void;
}

function TypeOption({type, ...optionProps}: TypeOptionProps): ReactElement {
  const unreadCount = useUnreadCount(type);
  return (
    <OptionRow
      title={getLabel(type)}
      subtitle={unreadCount > 0 ? `${formatInteger(unreadCount)} unread` : 'Nothing unread'}
      leading={
        type ? <NotificationIcon type={type} /> : <IconTile icon="notifications" tone="neutral" />
      }
      {...optionProps}
    />
  );
}

interface TypeFilterProps {
  value: TypeChoice;
  onChange: (type: TypeChoice) => void;
}

export function TypeFilter({value, onChange}: TypeFilterProps): ReactElement {
  const {isManager} = useMembership();
  const [isOpen, setIsOpen] = useState(false);

  function selectType(type: TypeChoice): void {
    setIsOpen(false);
    onChange(type);
  }

  return (
    <>
      <Chip
        label={getLabel(value)}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Show" onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label="Type">
            {[undefined, ...listReceivedTypes(isManager)].map(type => (
              <TypeOption
                key={type ?? 'all'}
                type={type}
                isSelected={type === value}
                onPress={() => selectType(type)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
