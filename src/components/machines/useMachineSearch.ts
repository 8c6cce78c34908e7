import {useState} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {type PagedQuery, usePagedQuery} from '../../hooks/usePagedQuery';
import {api, type ListMachinesApiArg, type MachineSummary} from '../../services/generatedApi';

export type MachineFilters = Omit<ListMachinesApiArg, 'page' | 'search'>;

export interface MachineSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  query: PagedQuery<MachineSummary>;
}

/** The server's machines that match `filters` and the text of a search field. */
export function useMachineSearch(filters: MachineFilters = {}): MachineSearch {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePagedQuery(api.endpoints.listMachines, {...filters, search});
  return {searchText, setSearchText, query};
}
