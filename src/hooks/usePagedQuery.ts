import {useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';

import type {AppThunk, RootState} from '../store';
import {createRange} from '../utils/numbers';
import {useAppDispatch, useAppSelector} from './useStore';

interface PageResult<Item> {
  data?: {results: Item[]; next: string | null};
  error?: unknown;
  isError: boolean;
}

/** The part of a generated list endpoint, such as `api.endpoints.listProducts`, that paging uses. */
export interface PagedEndpoint<Args, Item> {
  initiate(
    args: Args,
    options?: {subscribe: boolean; forceRefetch: boolean},
  ): AppThunk<PromiseLike<unknown> & {unsubscribe(): void}>;
  select(args: NoInfer<Args>): (state: RootState) => PageResult<Item>;
}

export interface PagedQuery<Item> {
  items: Item[];
  /** Whether the last requested page has neither arrived nor failed. */
  isLoading: boolean;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

/** Subscribes to the first pages of a list. Starts again at page 1 when `args` change. */
export function usePagedQuery<Args extends {page?: number}, Item>(
  endpoint: PagedEndpoint<Args, Item>,
  args: NoInfer<Args>,
): PagedQuery<Item> {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState({args, pageCount: 1});
  if (!shallowEqual(request.args, args)) {
    setRequest({args, pageCount: 1});
  }

  const argsByPage = useMemo(
    () => createRange(request.pageCount).map(index => ({...request.args, page: index + 1})),
    [request],
  );
  useEffect(() => {
    const subscriptions = argsByPage.map(pageArgs => dispatch(endpoint.initiate(pageArgs)));
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [argsByPage, dispatch, endpoint]);

  const selectors = useMemo(
    () => argsByPage.map(pageArgs => endpoint.select(pageArgs)),
    [argsByPage, endpoint],
  );
  const pages = useAppSelector(
    state => selectors.map(selectPage => selectPage(state)),
    shallowEqual,
  );
  const items = useMemo(() => pages.flatMap(page => page.data?.results ?? []), [pages]);
  const lastPage = pages.at(-1);
  const hasNextPage = Boolean(lastPage?.data?.next);

  return {
    items,
    isLoading: !lastPage?.data && !lastPage?.isError,
    error: pages.find(page => page.isError)?.error,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage) {
        setRequest({...request, pageCount: request.pageCount + 1});
      }
    },
    refetch: () =>
      Promise.all(
        argsByPage.map(pageArgs =>
          dispatch(endpoint.initiate(pageArgs, {subscribe: false, forceRefetch: true})),
        ),
      ),
  };
}
