import type { Gap } from '@ayah-grove/core/lesson';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, QuranWord, RtlRow, Touchable, useChoiceStyle } from '../../../components';
import { themedStyles } from '../../../theme';
import { useFaces, type Face } from './useFaces';

function Option({
  face,
  chosen,
  onPress,
}: {
  face: Face;
  chosen: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const choice = useChoiceStyle(chosen);
  return (
    <Touchable
      role="radio"
      label={face.label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, choice]}
    >
      <QuranWord size="tile" word={face.word} reading={face.reading} />
      {chosen && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" tone="actionInk" size="iconSmall" />
        </View>
      )}
    </Touchable>
  );
}

interface Props {
  gap: Gap;
  chosen: number | undefined;
  onPick: (option: number) => void;
}

export function Options({ gap, chosen, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RtlRow role="radiogroup" aria-label={t('lesson.gap.options')} align="stretch" justify="center">
      {useFaces(gap.options, gap.readings).map((face, option) => (
        // Keyed by place, so that the focus stays here when the next gap's options come.
        <Option
          key={option}
          face={face}
          chosen={option === chosen}
          onPress={() => onPick(option)}
        />
      ))}
    </RtlRow>
  );
}

const useStyles = themedStyles(({ largeText, radius, space }) => ({
  // Two to a row, unless a word needs more than half of it.
  option: {
    minWidth: largeText ? '100%' : '48.5%',
    maxWidth: '100%',
    alignItems: 'center',
    borderRadius: radius.option,
  },
  tick: { position: 'absolute', top: space.xs, left: space.xs },
}));
