import type { Goal, GoalEntry } from '@kith/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionSlice } from '../personal/SectionSlice';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { GoalSummary } from './GoalSummary';

interface Props {
  /** Without entries, it is the list's copy. */
  goal: Goal & { entries?: GoalEntry[] };
  loading: boolean;
}

export function GoalDetail({ goal, loading }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entry?: GoalEntry } | null>(null);
  const newestFirst = useMemo(
    () => [...(goal.entries ?? [])].reverse(),
    [goal.entries],
  );
  const awaited = loading ? 'common.loading' : 'goals.entriesNotLoaded';
  return (
    <>
      <List
        data={newestFirst}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={
          <GoalSummary goal={goal} onLog={() => setSheet({})} />
        }
        ListEmptyComponent={
          <SectionSlice first last>
            <Row
              color="quiet"
              title={t(goal.entries ? 'goals.noEntries' : awaited)}
            />
          </SectionSlice>
        }
        renderItem={({ item: entry, index }) => (
          <SectionSlice
            first={index === 0}
            last={index === newestFirst.length - 1}
          >
            <EntryRow
              goal={goal}
              entry={entry}
              onCorrect={() => setSheet({ entry })}
            />
          </SectionSlice>
        )}
      />
      {sheet && (
        <EntrySheet goal={goal} {...sheet} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
