import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Field, FieldError } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Section } from '../../components/ui/Section';
import { usePollForm } from '../../hooks/polls/usePollForm';
import { useAppDispatch } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { useGoBack } from '../../hooks/useGoBack';
import { useKeepEdits } from '../../hooks/useKeepEdits';
import { sendMessage } from '../../redux/features/outbox/outboxThunks';
import type { ScreenProps } from '../../types/routes';

export function CreatePollScreen({
  route,
}: ScreenProps<'CreatePoll'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { typed, errors, edited, change, typeOption, check } = usePollForm();
  const { run, busy, error } = useAttempt();
  const sent = useKeepEdits(edited);
  const fields = useRef<(TextInput | null)[]>([]);
  const leadsTo = (at: number) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => fields.current[at]?.focus(),
    }) as const;

  async function send(): Promise<void> {
    const poll = check();
    const { chatId } = route.params;
    if (poll && (await run(() => dispatch(sendMessage({ chatId, poll }))))) {
      sent();
      goBack();
    }
  }

  return (
    <FormScreen canvas title={t('polls.create')}>
      <Field
        {...leadsTo(0)}
        autoFocus
        label={t('polls.question')}
        value={typed.question}
        error={errors.question}
        onChangeText={question => change({ question })}
      />
      {typed.options.map((text, at) => (
        <Field
          {...leadsTo(at + 1)}
          key={at}
          ref={field => void (fields.current[at] = field)}
          label={t('polls.option', { number: at + 1 })}
          hint={
            at === typed.options.length - 1 ? t('polls.optionsHint') : undefined
          }
          value={text}
          error={errors.options[at]}
          onChangeText={next => typeOption(at, next)}
        />
      ))}
      <Section flush note={t('polls.named')}>
        <ChoiceRow
          role="switch"
          title={t('polls.multiple')}
          checked={typed.multiple}
          onPress={() => change({ multiple: !typed.multiple })}
        />
      </Section>
      <FieldError of={error} />
      <Button title={t('polls.send')} busy={busy} onPress={send} />
    </FormScreen>
  );
}
