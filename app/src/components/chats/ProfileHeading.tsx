import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { ActionDiscs } from './ActionDiscs';

interface Props {
  userId: string;
  name: string;
  avatarUrl: string | null | undefined;
  /** Quiet lines under the name. */
  notes: string[];
  actions: Action[];
}

export function ProfileHeading({
  userId,
  name,
  avatarUrl,
  notes,
  actions,
}: Props): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Avatar id={userId} name={name} url={avatarUrl} size={108} />
        <Text variant="name" center style={[styles.text, styles.name]}>
          {name}
        </Text>
        {notes.map(note => (
          <Text
            key={note}
            variant="preview"
            color="quiet"
            center
            selectable
            style={styles.text}
          >
            {note}
          </Text>
        ))}
      </View>
      <ActionDiscs actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
  },
  text: { maxWidth: '100%' },
  name: { marginTop: space.sm },
});
