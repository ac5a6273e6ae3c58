import type { Card } from '@kith/protocol';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { walletRows } from '../../utils/wallet/shelves';
import { STAY_AT_TOP } from '../personal/layout';
import { SectionLabel } from '../ui/SectionLabel';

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
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.heading ? 'heading' : 'cards')}
      maintainVisibleContentPosition={STAY_AT_TOP}
      renderItem={({ item: row }) =>
        row.heading ? (
          <SectionLabel>{t(`wallet.${row.heading}`)}</SectionLabel>
        ) : (
          renderRow(row.shelf, row.at)
        )
      }
    />
  );
}
