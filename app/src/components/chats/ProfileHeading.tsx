import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { IconDisc } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  name: string;
  avatarUrl: string | null | undefined;
  /** Quiet lines under the name. */
  notes: string[];
  actions: Action[];
}

export function ProfileHeading({
  name,
  avatarUrl,
  notes,
  actions,
}: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Avatar name={name} url={avatarUrl} size={100} />
      <Text variant="name" center style={styles.text}>
        {name}
      </Text>
      {notes.map(note => (
        <Text key={note} color="quiet" center selectable style={styles.text}>
          {note}
        </Text>
      ))}
      <View style={styles.actions}>
        {actions.map(({ title, icon, onPress }) => (
          <Touch key={title} onPress={onPress} style={styles.action}>
            <IconDisc
              icon={icon}
              disc="fill"
              color="onFill"
              discSize={50}
              size={22}
            />
            <Text variant="caption" color="quiet">
              {title}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, padding: space.xxl },
  text: { maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xl,
    marginTop: space.md,
  },
  action: { alignItems: 'center', gap: 6, minWidth: 56 },
});
