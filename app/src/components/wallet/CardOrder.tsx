import type { Card } from '@kith/protocol';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { swapCards } from '../../redux/features/wallet/cardsApi';
import { SectionSlice } from '../personal/SectionSlice';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { CARD_SHAPE } from './CardFace';
import { ShelfList } from './ShelfList';

/** Buttons, not dragging, so that it works by keyboard and with a screen reader. */
export function CardOrder({ cards }: { cards: Card[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();

  /** The button that puts `lower` before `upper`. */
  const swapping = (upper?: Card, lower?: Card) =>
    upper && lower
      ? {
          onPress: () => dispatch(swapCards(upper, lower)).catch(toastError),
        }
      : { disabled: true, color: 'prompt' as const };

  function renderRow(shelf: Card[], at: number): ReactElement {
    const card = shelf[at] as Card;
    const { name } = card;
    return (
      <SectionSlice first={at === 0} last={at === shelf.length - 1}>
        <Row
          title={name}
          note={card.issuer}
          leading={
            <View style={[styles.swatch, { backgroundColor: card.colour }]} />
          }
          actions={
            <>
              <IconButton
                icon={ArrowUp}
                label={t('wallet.moveUp', { name })}
                {...swapping(shelf[at - 1], card)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('wallet.moveDown', { name })}
                {...swapping(card, shelf[at + 1])}
              />
            </>
          }
        />
      </SectionSlice>
    );
  }
  return <ShelfList cards={cards} columns={1} renderRow={renderRow} />;
}

const useStyles = makeStyles(colors => ({
  swatch: {
    width: 52,
    aspectRatio: CARD_SHAPE,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
