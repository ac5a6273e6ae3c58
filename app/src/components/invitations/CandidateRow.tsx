import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/prompts';
import { space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

type Answer = () => Promise<{ error?: unknown }>;

interface Props {
  id: string;
  name: string;
  /** What tells them from another of that name, a line each. None is ever cut short. */
  facts: (string | null | undefined)[];
  approve: Answer;
  decline: Answer;
}

/** Someone who waits for a yes or no. They are a stranger until then, so no picture is fetched. */
export function CandidateRow({
  id,
  name,
  facts,
  approve,
  decline,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState<'approve' | 'decline'>();
  const button = (which: 'approve' | 'decline', answer: Answer) => ({
    small: true,
    style: styles.button,
    title: t(`groups.invite.${which}`),
    label: t(`groups.invite.${which}Name`, { name }),
    busy: busy === which,
    async onPress() {
      if (busy) return;
      setBusy(which);
      if (!(await succeeds(answer()))) setBusy(undefined);
    },
  });
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar id={id} name={name} size={44} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{name}</Text>
          {facts.filter(Boolean).map(fact => (
            <Text key={fact} variant="preview" color="quiet">
              {fact}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button {...button('approve', approve)} />
        <Button kind="quiet" {...button('decline', decline)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.md, paddingBottom: space.sm },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  button: { flexGrow: 1 },
});
