import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../theme';
import { formatPhone } from '../../utils/formatPhone';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function RequestSummary({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.request}>{children}</Card>;
}

interface Props {
  phone?: string | null;
  text: string;
  accepting: boolean;
  accept: (() => void) | null;
  /** The title of the button that says no. */
  refusal: string;
  refuse(): void;
  block: (() => void) | null;
}

/** What accepting a request means, and the three answers. */
export function AnswerPanel({
  phone,
  text,
  accepting,
  accept,
  refusal,
  refuse,
  block,
}: Props): ReactElement {
  const { t } = useTranslation();
  const button = { small: true, style: styles.button };
  return (
    <View style={styles.panel}>
      {phone ? (
        <Text variant="rowTitle" selectable style={styles.number}>
          {formatPhone(phone)}
        </Text>
      ) : null}
      <Text variant="preview" color="quiet">
        {text}
      </Text>
      <View style={styles.buttons}>
        {accept && (
          <Button
            {...button}
            title={t('chats.requests.accept')}
            busy={accepting}
            onPress={accept}
          />
        )}
        <Button {...button} kind="quiet" title={refusal} onPress={refuse} />
        {block && (
          <Button
            {...button}
            kind="danger"
            title={t('chats.block')}
            onPress={block}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  request: {
    gap: 0,
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: space.md,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },

  panel: { gap: space.xs, paddingHorizontal: space.lg },
  number: { writingDirection: 'ltr' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  button: { flexGrow: 1 },
});
