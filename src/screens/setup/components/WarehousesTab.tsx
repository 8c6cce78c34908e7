import {type ReactElement, useState} from 'react';

import {WarehouseSheet} from '../../../components/catalog/WarehouseSheet';
import {IconTile} from '../../../components/IconTile';
import {ArchivableRow} from '../../../components/setup/ArchivableRow';
import {SetupList} from '../../../components/setup/SetupList';
import {useArchiveWithUndo} from '../../../hooks/useArchiveWithUndo';
import {api, useUpdateWarehouseMutation, type Warehouse} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

export function WarehousesTab(): ReactElement {
  const [editor, setEditor] = useState<{warehouse?: Warehouse} | null>(null);
  const [updateWarehouse] = useUpdateWarehouseMutation();
  const toggleArchived = useArchiveWithUndo((id, archived) =>
    updateWarehouse({id, patchedWarehouseUpdateRequest: {archived}}).unwrap(),
  );

  return (
    <>
      <SetupList
        endpoint={api.endpoints.listWarehouses}
        getArgs={filter => filter}
        noun="warehouse"
        icon="business-outline"
        emptyMessage="Add the place where you keep your stock. A garage counts."
        onAdd={() => setEditor({})}
        getKey={warehouse => warehouse.id}
        renderItem={warehouse => (
          <ArchivableRow
            itemId={warehouse.id}
            title={warehouse.name}
            subtitle={
              warehouse.machineCount > 0
                ? `Supplies ${formatCount(warehouse.machineCount, 'machine')}`
                : 'No machines yet'
            }
            leading={
              <IconTile icon="business-outline" tone={warehouse.archived ? 'neutral' : 'accent'} />
            }
            isArchived={warehouse.archived}
            onPress={() => setEditor({warehouse})}
            onToggleArchived={() => toggleArchived(warehouse)}
          />
        )}
      />
      {editor && (
        <WarehouseSheet
          warehouse={editor.warehouse}
          onToggleArchived={warehouse => {
            setEditor(null);
            toggleArchived(warehouse);
          }}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
