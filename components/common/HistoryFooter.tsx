import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface HistoryFooterProps {
  /** An infinite query that is skipped until `onStart` is called. */
  query: {
    isUninitialized: boolean;
    isSuccess: boolean;
    isFetching: boolean;
    hasNextPage: boolean;
    error?: unknown;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  onStart: () => void;
  label: string;
  endMessage: string;
}

/** Loads older records on request, because they need a connection. */
export function HistoryFooter({ query, onStart, label, endMessage }: HistoryFooterProps) {
  const getErrorMessage = useErrorMessage();

  function loadPage(): void {
    if (query.isUninitialized) onStart();
    else if (query.hasNextPage) query.fetchNextPage();
    else query.refetch();
  }

  if (query.isSuccess && !query.hasNextPage) {
    return (
      <AppText variant="caption" tone="secondary" align="center">
        {endMessage}
      </AppText>
    );
  }
  return (
    <>
      {query.error ? (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={getErrorMessage(query.error)}
        />
      ) : null}
      <Button label={label} variant="plain" loading={query.isFetching} onPress={loadPage} />
    </>
  );
}
