import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {MachinePricesSheet} from '../../../components/catalog/MachinePricesSheet';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import {useMembership} from '../../../hooks/useMembership';
import {type PagedQuery, usePagedQuery} from '../../../hooks/usePagedQuery';
import {api, type PriceOverride} from '../../../services/generatedApi';
import {formatMoney} from '../../../utils/formatNumbers';

const TITLE = 'Prices per machine';

function summarizeOverrides(query: PagedQuery<PriceOverride>, currency: string): string {
  const [first, second] = query.items;
  if (first) {
    const summary = `${formatMoney(first.price, currency)} at ${first.machineName}`;
    return second ? `${summary}, and more` : summary;
  }
  return query.isLoading || query.error ? 'See where it differs' : 'The same in every machine';
}

/** A row of the product editor that opens the machines with their own price for the product. */
export function PriceOverrides({productId}: {productId: string}): ReactElement {
  const {currency} = useMembership().organization;
  const query = usePagedQuery(api.endpoints.listPriceOverrides, {id: productId});
  const [isOpen, setIsOpen] = useState(false);
  const [editedOverride, setEditedOverride] = useState<PriceOverride | null>(null);

  return (
    <>
      <ListGroup>
        <ListRow
          title={TITLE}
          subtitle={summarizeOverrides(query, currency)}
          leading={<IconTile icon="pricetags-outline" />}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet
          title={TITLE}
          subtitle="Where the usual price doesn’t apply."
          isFullHeight
          onClose={() => setIsOpen(false)}>
          <PagedList
            query={query}
            isFlush
            getKey={override => override.machineId}
            renderItem={override => (
              <ListRow
                title={override.machineName}
                leading={<IconTile icon="grid-outline" />}
                trailing={
                  <AppText variant="figure">{formatMoney(override.price, currency)}</AppText>
                }
                onPress={() => setEditedOverride(override)}
              />
            )}
            emptyState={
              <EmptyState
                icon="pricetags-outline"
                title="One price everywhere"
                message="To charge more or less at one site, open that machine and tap Prices."
              />
            }
          />
          {editedOverride && (
            <MachinePricesSheet
              machine={{id: editedOverride.machineId, name: editedOverride.machineName}}
              onClose={() => setEditedOverride(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
