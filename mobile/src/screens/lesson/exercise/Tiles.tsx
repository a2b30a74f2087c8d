import { phraseOf, tilesToGo, type TileAnswer } from '@ayah-grove/core/lesson';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuranWord, RtlRow, Touchable } from '../../../components';
import { themedStyles } from '../../../theme';
import { Flight } from './Flight';
import { useFaces, type Face } from './useFaces';

interface Props {
  answer: TileAnswer;
  /** Where tiles fly between: the tray, and each tile's place in the bank. */
  trayView: RefObject<View | null>;
  bankViews: Map<number, View | null>;
  onToggle: (tile: number) => void;
}

function Tile({ face, isGhost }: { face: Face; isGhost?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isGhost && styles.ghost]}>
      <View style={isGhost && styles.unseen}>
        <QuranWord size="tile" word={face.word} reading={face.reading} />
      </View>
    </View>
  );
}

/** The tiles laid so far. It fills from the right. */
export function Tray({ answer, trayView, bankViews, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { from, to, tiles, readings } = phraseOf(answer);
  const faces = useFaces(tiles, readings);
  return (
    <RtlRow
      ref={trayView}
      role="group"
      aria-label={t('lesson.tiles.tray')}
      testID={`tray-${from}-${to}`}
      gap="xs"
      style={styles.tray}
    >
      {answer.tray.map(tile => {
        const face = faces[tile];
        return (
          face && (
            <Touchable
              key={tile}
              label={t('lesson.tiles.takeBack', { word: face.label })}
              onPress={() => onToggle(tile)}
              style={styles.target}
            >
              <Flight from={() => bankViews.get(tile)}>
                <Tile face={face} />
              </Flight>
            </Touchable>
          )
        );
      })}
    </RtlRow>
  );
}

/** The tiles on offer. One that is laid leaves a ghost, which keeps its place and the focus. */
export function Bank({ answer, trayView, bankViews, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tiles, readings } = phraseOf(answer);
  const [hasMoved, setHasMoved] = useState(false);
  return (
    <RtlRow role="group" aria-label={t('lesson.tiles.bank')} justify="center">
      {useFaces(tiles, readings).map((face, tile) => {
        const isLaid = answer.tray.includes(tile);
        return (
          <Touchable
            key={tile}
            ref={view => void bankViews.set(tile, view)}
            role="checkbox"
            label={face.label}
            aria-checked={isLaid}
            disabled={!isLaid && tilesToGo(answer) === 0}
            onPress={() => {
              setHasMoved(true);
              onToggle(tile);
            }}
            style={styles.target}
          >
            {isLaid ? (
              <Tile face={face} isGhost />
            ) : (
              <Flight from={() => (hasMoved ? trayView.current : null)}>
                <Tile face={face} />
              </Flight>
            )}
          </Touchable>
        );
      })}
    </RtlRow>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  target: { maxWidth: '100%', borderRadius: radius.tile },
  tile: {
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: size.outline,
    borderColor: colours.edge,
    backgroundColor: colours.panel,
  },
  ghost: { borderColor: colours.well, backgroundColor: colours.well },
  unseen: { opacity: 0 },
  tray: {
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: size.outline,
    borderStyle: 'dashed',
    borderColor: colours.edge,
  },
}));
