import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Skeleton, SkeletonGroup } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessages';

/** Stands for an answer while `query` has no data: its error with Retry, or a skeleton. */
export function PlanLoading({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.error && !query.isFetching) {
    return (
      <Notice
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup className="min-h-[52px] flex-row items-center gap-3 px-3">
      <Skeleton className="h-8 w-8" />
      <Skeleton className="h-4 flex-1" />
    </SkeletonGroup>
  );
}
