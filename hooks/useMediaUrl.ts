import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';

/** Returns the file's absolute URL: undefined while it resolves, null when there is no such file. */
export function useMediaUrl(mediaUri: string | null): string | null | undefined {
  const { mediaFiles } = useServices();
  const [result, setResult] = useState<{ mediaUri: string; fileUrl: string | null }>();

  useEffect(() => {
    if (mediaUri === null) return;
    let isCurrent = true;
    mediaFiles
      .findFileUrl(mediaUri)
      .catch(() => null)
      .then((fileUrl) => {
        if (isCurrent) setResult({ mediaUri, fileUrl });
      });
    return () => {
      isCurrent = false;
    };
  }, [mediaFiles, mediaUri]);

  if (mediaUri === null) return null;
  return result?.mediaUri === mediaUri ? result.fileUrl : undefined;
}
