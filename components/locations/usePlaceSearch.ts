import { useRef, useState } from 'react';

import type { Place, PlaceSearch } from '@/types/placeServices.types';

export type SearchState =
  { status: 'idle' | 'searching' | 'failed' } | { status: 'done'; places: Place[] };

interface PlaceSearchControls {
  query: string;
  searchState: SearchState;
  /** Searches the local town list at once. A geocoder receives nothing until `submitQuery`. */
  changeQuery: (query: string) => void;
  submitQuery: () => void;
}

export function usePlaceSearch(placeSearch: PlaceSearch): PlaceSearchControls {
  const [query, setQuery] = useState('');
  const [searchState, setSearchState] = useState<SearchState>({ status: 'idle' });
  const latestRequestIdRef = useRef(0);

  /** Blank text clears the results. Either way, the replies to earlier requests are ignored. */
  async function runSearch(text: string): Promise<void> {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    if (text.trim() === '') return setSearchState({ status: 'idle' });

    // Results stay until the next ones arrive, so that the sheet does not collapse on each key.
    setSearchState((state) => (state.status === 'done' ? state : { status: 'searching' }));
    const nextState = await placeSearch.search(text.trim()).then(
      (places): SearchState => ({ status: 'done', places }),
      (): SearchState => ({ status: 'failed' }),
    );
    if (requestId === latestRequestIdRef.current) setSearchState(nextState);
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    runSearch(placeSearch.coverage === 'towns' ? nextQuery : '');
  }

  return { query, searchState, changeQuery, submitQuery: () => runSearch(query) };
}
