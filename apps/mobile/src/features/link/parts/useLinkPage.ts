import { useEffect, useState } from 'react';
import { api, problemOf, type Problem } from '../../../core/api';
import { serverUrl } from '../../../core/preferences';
import type { StackParams } from '../../../navigation/routes';
import { useScheme } from '../../../theme/theme';

interface LinkPage {
  url?: string;
  problem?: Problem;
}

/** Behind a proxy the server may not know its public address, but the app does. */
function onOurServer(url: string): string {
  return url.replace(/^\w+:\/\/[^/]+/, () => serverUrl());
}

/** Asks for the link page's address once, as a new address would restart the page. */
export function useLinkPage({ linkId, accountId }: NonNullable<StackParams['Link']>): LinkPage {
  const [theme] = useState(useScheme());
  const [page, setPage] = useState<LinkPage>({});
  useEffect(() => {
    api.post<{ url: string }>('/links/start', { linkId, accountId, theme }).then(
      ({ data }) => setPage({ url: onOurServer(data.url) }),
      (error: unknown) => setPage({ problem: problemOf(error) }),
    );
  }, [linkId, accountId, theme]);
  return page;
}
