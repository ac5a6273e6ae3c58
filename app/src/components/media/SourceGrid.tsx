import Camera from 'lucide-react-native/icons/camera';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import type { Source } from '../../hooks/media/useAttaching';
import { hasCamera } from '../../services/device/pickers';
import { motion, radius, space, type Tint } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Appear } from '../ui/Appear';
import type { Glyph } from '../ui/Icon';
import { TintedIcon } from '../ui/TintedIcon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

type Offer = [Source, Glyph, Tint];

const CAPTURES: Offer[] = [
  ['camera', Camera, 'pink'],
  ['film', Video, 'amber'],
];

const OFFERS: Offer[] = [
  ['photos', ImageIcon, 'green'],
  ['videos', Film, 'violet'],
  ['files', FileText, 'blue'],
  ...(hasCamera ? CAPTURES : []),
];

/** Where an attachment can come from. */
export function SourceGrid({
  onPick,
  onPoll,
}: {
  onPick(source: Source): void;
  onPoll?: () => void;
}): ReactElement {
  const t = useTranslate();
  const offers = OFFERS.map(([source, icon, tint]) => ({
    title: t(`media.sources.${source}`) as string,
    icon,
    tint,
    onPress: () => onPick(source),
  }));
  if (onPoll) {
    offers.push({
      title: t('polls.poll'),
      icon: ChartBar,
      tint: 'amber',
      onPress: onPoll,
    });
  }
  const columns = useLargeText() ? 2 : Math.min(4, offers.length);
  const cell = { width: `${100 / columns}%` } as const;
  return (
    <View style={styles.grid}>
      {offers.map(({ title, icon, tint, onPress }, index) => (
        <Appear
          key={title}
          grow={0.6}
          delay={index * motion.stagger}
          style={cell}
        >
          <Touch press="button" onPress={onPress} style={styles.offer}>
            <TintedIcon glow icon={icon} tint={tint} size={58} />
            <Text variant="caption" center style={styles.label}>
              {title}
            </Text>
          </Touch>
        </Appear>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  offer: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  label: { alignSelf: 'stretch', fontWeight: '500' },
});
