import { useState } from 'react';

const PAGE_ROW_COUNT = 40;

/** Returns how many rows a list has loaded. The count returns to one page when `resetKey` changes. */
export function useRowCount(resetKey: string): { rowCount: number; loadNextPage: () => void } {
  const [lastRequest, setLastRequest] = useState({ resetKey, rowCount: PAGE_ROW_COUNT });
  const rowCount = lastRequest.resetKey === resetKey ? lastRequest.rowCount : PAGE_ROW_COUNT;

  return {
    rowCount,
    loadNextPage: () => setLastRequest({ resetKey, rowCount: rowCount + PAGE_ROW_COUNT }),
  };
}
