import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { ScrollView } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { MentionPicking } from '../../hooks/conversation/useMentionSuggestions';
import { FLOATING, radius, space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';

export function MentionSuggestions({
  offered,
  active,
  pick,
}: MentionPicking): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <ScrollView
      role="group"
      aria-label={t('conversation.composer.mention')}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {offered.map(({ member, name }, index) => (
        <Row
          key={member.id}
          title={name}
          leading={
            <Avatar
              id={member.id}
              name={name}
              url={member.avatarUrl}
              size={32}
            />
          }
          highlighted={index === active}
          onPress={() => pick(member)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  list: {
    flexGrow: 0,
    maxHeight: 220,
    marginTop: space.sm,
    marginHorizontal: space.md,
    borderRadius: radius.field,
    boxShadow: FLOATING,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
