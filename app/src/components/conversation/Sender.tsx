// Who wrote a run in a group: a name in its first bubble, and a face beside its last.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useShownName } from '../../hooks/circle/useShownName';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useAppSelector } from '../../hooks/redux';
import { selectPerson } from '../../redux/features/people/peopleSlice';
import { senderTextColor } from '../../theme/people';
import { Avatar } from '../ui/Avatar';
import { RowText } from '../ui/Text';

export const FACE = 28;

export function SenderName({ userId }: { userId: string }): ReactElement {
  const color = senderTextColor(userId, useTheme().dark);
  return (
    <RowText
      variant="section"
      numberOfLines={1}
      style={[styles.name, { color }]}
    >
      {useShownName(userId)}
    </RowText>
  );
}

export function SenderFace({ userId }: { userId: string }): ReactElement {
  const { request } = useThreadScope();
  const name = useShownName(userId);
  const url = useAppSelector(state => selectPerson(state, userId)?.avatarUrl);
  return (
    <Avatar id={userId} name={name} url={request ? null : url} size={FACE} />
  );
}

const styles = StyleSheet.create({ name: { textAlign: 'left' } });
