import type { Card } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../theme';
import { useFontScale } from '../../theme/textSize';
import { layout } from '../personal/layout';
import { Touch } from '../ui/Touch';
import { CARD_SHAPE, CardFace } from './CardFace';
import { ShelfList } from './ShelfList';

const NARROWEST = 138;

export function CardGrid({ cards }: { cards: Card[] }): ReactElement {
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const [listWidth, setListWidth] = useState(0);
  // With a gap counted after every card, the last one too.
  const room = listWidth - 2 * GUTTER + space.md;
  const fitting = Math.floor(room / (NARROWEST * fontScale + space.md));
  const columns = Math.min(Math.max(1, fitting), 3);
  const width = room / columns - space.md;
  const face = { flexGrow: 1, width, minHeight: width / CARD_SHAPE };

  const renderRow = (shelf: Card[], at: number): ReactElement => (
    <View style={[layout.item, styles.shelf]}>
      {shelf.slice(at, at + columns).map((card, column) => (
        <Touch
          key={column}
          onPress={() => navigation.navigate('Card', { cardId: card.id })}
        >
          <CardFace card={card} lines={2} style={face} />
        </Touch>
      ))}
    </View>
  );
  return (
    <View
      style={layout.grow}
      // A browser reports 0 while another screen covers this one.
      onLayout={({ nativeEvent: { layout: box } }) =>
        setListWidth(last => box.width || last)
      }
    >
      {listWidth > 0 && (
        <ShelfList cards={cards} columns={columns} renderRow={renderRow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', gap: space.md },
});
