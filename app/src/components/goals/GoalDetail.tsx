import type { GoalEntry, GoalHistory } from '@kith/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../personal/layout';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { GoalSummary } from './GoalSummary';

export function GoalDetail({ goal }: { goal: GoalHistory }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entry?: GoalEntry } | null>(null);
  const newestFirst = useMemo(() => goal.entries.toReversed(), [goal.entries]);
  return (
    <>
      <List
        data={newestFirst}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={
          <GoalSummary goal={goal} onLog={() => setSheet({})} />
        }
        ListEmptyComponent={
          <Text color="quiet" style={layout.item}>
            {t('goals.noEntries')}
          </Text>
        }
        renderItem={({ item: entry }) => (
          <EntryRow
            goal={goal}
            entry={entry}
            onCorrect={() => setSheet({ entry })}
          />
        )}
      />
      {sheet && (
        <EntrySheet goal={goal} {...sheet} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
