import type { Card } from '@kith/protocol';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { walletRows } from '../../utils/wallet/shelves';
import { layout } from '../personal/layout';
import { List } from '../ui/List';
import { SectionTitle } from '../ui/SectionTitle';

interface Props {
  cards: Card[];
  columns: number;
  renderRow(shelf: Card[], at: number): ReactElement;
}

/** Rows of cards under the wallet's headings. */
export function ShelfList({ cards, columns, renderRow }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => walletRows(cards, columns), [cards, columns]);
  return (
    <List
      data={rows}
      contentContainerStyle={layout.list}
      keyExtractor={row => row.key}
      getItemType={row => (row.heading ? 'heading' : 'cards')}
      renderItem={({ item: row }) =>
        row.heading ? (
          <SectionTitle indented>{t(`wallet.${row.heading}`)}</SectionTitle>
        ) : (
          renderRow(row.shelf, row.at)
        )
      }
    />
  );
}
