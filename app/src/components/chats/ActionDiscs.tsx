import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, radius, space } from '../../theme';
import { useFontScale } from '../../theme/textSize';
import type { Action } from '../ui/ActionSheet';
import { IconDisc } from '../ui/IconButton';
import { useSurface } from '../ui/Surface';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const WIDTH = 88;

/** The few things most often done with a chat or a person, side by side. */
export function ActionDiscs({ actions }: { actions: Action[] }): ReactElement {
  const { inset } = useSurface();
  const maxWidth = WIDTH * useFontScale();
  return (
    <View style={styles.actions}>
      {actions.map(({ title, icon, onPress }) => (
        <Touch
          key={title}
          press="button"
          onPress={onPress}
          style={[styles.action, { maxWidth }]}
        >
          <IconDisc
            icon={icon}
            disc={inset}
            color="pink"
            discSize={54}
            size={22}
          />
          <Text variant="caption" center style={styles.caption}>
            {title}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: GUTTER,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    minWidth: WIDTH,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.media,
  },
  caption: { maxWidth: '100%', fontWeight: '500' },
});
