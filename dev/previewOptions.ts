import type { LocalDateTime } from '@/types/date.types';

/** The preview's query parameters, documented in CONTRIBUTING.md. */
export interface PreviewOptions {
  dataSetName: string | null;
  now: LocalDateTime | null;
  deniedPermissions: string[];
  geocoderName: string | null;
  isOffline: boolean;
  failWrites: boolean;
  failReads: boolean;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    dataSetName: parameters.get('data'),
    now: parameters.get('now'),
    deniedPermissions: parameters.get('deny')?.split(',') ?? [],
    geocoderName: parameters.get('geocoder'),
    isOffline: parameters.get('offline') === '1',
    failWrites: parameters.get('failWrites') === '1',
    failReads: parameters.get('failReads') === '1',
  };
}
