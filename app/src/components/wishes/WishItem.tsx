import type { Wish } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { layout } from '../personal/layout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { WishActions } from './WishActions';
import { WishFacts } from './WishFacts';
import { WishPhoto } from './WishPhoto';

export function WishItem({ wish }: { wish: Wish }): ReactElement {
  const navigation = useNavigation();
  const stacked = useLargeText();
  return (
    <Card style={layout.item}>
      <Touch
        style={stacked ? styles.stack : layout.line}
        onPress={() => navigation.navigate('Wish', { wishId: wish.id })}
      >
        <WishPhoto url={wish.photoUrl} />
        <View style={stacked ? styles.stack : layout.grow}>
          <Text variant="rowTitle" style={layout.title}>
            {wish.title}
          </Text>
          <WishFacts wish={wish} />
        </View>
      </Touch>
      {/* Keyed, so that a recycled row does not inherit a spinner. */}
      <WishActions key={wish.id} wish={wish} small />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
