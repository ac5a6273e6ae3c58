import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuestion } from '../../hooks/prompts';
import { space } from '../../theme';
import { Button } from './Button';
import { TintedIcon } from './TintedIcon';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;
  const { title, text, smallPrint, action, icon, destructive, answer } =
    question;
  const emblem = (
    <TintedIcon
      glow
      size={64}
      icon={icon ?? (destructive ? TriangleAlert : CircleQuestionMark)}
      tint={destructive ? 'red' : 'pink'}
    />
  );
  return (
    <Sheet padded title={title} emblem={emblem} onClose={() => answer(false)}>
      {text ? (
        <Text color="quiet" center>
          {text}
        </Text>
      ) : null}
      {smallPrint ? (
        <Text variant="caption" color="quiet" center>
          {smallPrint}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        <Button
          title={action}
          kind={destructive ? 'destroy' : 'fill'}
          onPress={() => answer(true)}
        />
        <Button
          title={t('common.cancel')}
          kind="quiet"
          onPress={() => answer(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm, marginTop: space.sm },
});
