import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useShownName } from '../../hooks/circle/useShownName';
import { usePerson } from '../../hooks/usePerson';
import { layout } from '../personal/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

interface Props {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

export function WishOwner({ userId, style }: Props): ReactElement {
  const person = usePerson(userId);
  const name = useShownName(userId, person);
  return (
    <View style={[layout.line, style]}>
      <Avatar id={userId} name={name} url={person?.avatarUrl} size={28} />
      <Text
        role="heading"
        aria-level={2}
        variant="rowTitle"
        style={layout.title}
      >
        {name}
      </Text>
    </View>
  );
}
