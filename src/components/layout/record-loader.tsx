import { Fragment, type ReactNode } from 'react';

import { EmptyState } from '@/src/components/ui/empty-state';
import { useCatalog, type Catalog } from '@/src/hooks/queries/catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';

import { LoadingScreen } from './loading-state';
import { Screen } from './screen';

interface LoadedRecord<TRecord> {
  /** This is undefined if there is no `id`, and keeps its last value after a deletion. */
  record: TRecord | undefined;
  isDeleted: boolean;
  catalog: Catalog;
}

interface RecordLoaderProps<TRecord> {
  title: string;
  recordName: string;
  id: string | undefined;
  /** This is undefined while loading, and null if no record has `id`. */
  liveRecord: TRecord | null | undefined;
  children(loadedRecord: LoadedRecord<TRecord>): ReactNode;
}

/** Renders `children` once the catalog and the record `id` have loaded. */
export function RecordLoader<TRecord>({
  title,
  recordName,
  id,
  liveRecord,
  children,
}: RecordLoaderProps<TRecord>): ReactNode {
  const catalog = useCatalog();
  const record = useLastDefined(liveRecord ?? undefined);
  const isRecordAbsent = Boolean(id) && record === undefined;

  if (!catalog || (isRecordAbsent && liveRecord === undefined)) {
    return <LoadingScreen title={title} />;
  }
  if (isRecordAbsent) {
    return (
      <Screen title="Not found">
        <EmptyState
          icon="trash-outline"
          title={`This ${recordName} no longer exists`}
          message="It may have been deleted on another device."
        />
      </Screen>
    );
  }
  return (
    <Fragment key={id}>
      {children({ record, isDeleted: record !== undefined && liveRecord === null, catalog })}
    </Fragment>
  );
}
