import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tooLargeText } from '../../hooks/media/pickProblems';
import { toast, toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { formatBytes } from '../../i18n/format';
import { sendChoices } from '../../redux/features/media/mediaThunks';
import { downloads } from '../../services/device/downloads';
import { keepAwake } from '../../services/device/keepAwake';
import { isTooLarge, type Staged } from '../../services/media/staging';
import { space } from '../../theme';
import { isVisual } from '../../utils/media/picks';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FieldError } from '../ui/Field';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  picks: Staged[];
  onRemove(pick: Staged): void;
}

function VideoProgress({
  pick,
  onCancel,
}: {
  pick: Staged;
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('media.preparing', { name: pick.source.name });
  // A phone that locks stops its encoder.
  useEffect(keepAwake, []);
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <Text aria-hidden variant="caption" color="quiet" numberOfLines={1}>
          {label}
        </Text>
        <ProgressBar label={label} percent={Math.round(pick.progress * 100)} />
      </View>
      <Button
        small
        kind="quiet"
        title={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

function TooLarge({
  pick: { source, prepared },
}: {
  pick: Staged;
}): ReactElement {
  const { t } = useTranslation();
  const save = () =>
    downloads.savePicked(source).then(saved => {
      if (saved === 'gallery') toast(t('media.savedToGallery'));
    }, toastError);
  return (
    <>
      <FieldError>
        {tooLargeText({ ...source, size: prepared?.file.size ?? source.size })}
      </FieldError>
      {source.onlyCopy && (
        <Button kind="quiet" title={t('media.saveToDevice')} onPress={save} />
      )}
    </>
  );
}

/** How far the picked photos and videos are, and at what quality they go. */
export function Preparation({ picks, onRemove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const original = useAppSelector(sendChoices.select).quality === 'original';
  const media = picks.filter(({ source }) => isVisual(source));
  if (media.length === 0) return null;
  const waiting = media.filter(({ prepared }) => !prepared);
  const video = waiting.find(({ source }) => source.kind === 'video');
  const bytes = media.reduce(
    (sum, one) => sum + (one.prepared?.file.size ?? 0),
    0,
  );
  const size =
    waiting.length > 0 ? t('media.quality.working') : formatBytes(bytes);
  return (
    <>
      {video && <VideoProgress pick={video} onCancel={() => onRemove(video)} />}
      {media.filter(isTooLarge).map(pick => (
        <TooLarge key={pick.id} pick={pick} />
      ))}
      <Section flush>
        <ChoiceRow
          role="switch"
          title={t('media.quality.title')}
          note={t(`media.quality.${original ? 'on' : 'off'}`, { size })}
          checked={original}
          onPress={() =>
            dispatch(
              sendChoices.set({ quality: original ? 'standard' : 'original' }),
            )
          }
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1, gap: space.xs },
});
