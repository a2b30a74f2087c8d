import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A switch between a few views or settings. It wraps when large text leaves no room. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'actionInk' : 'inkSoft';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} tone={tone} size="iconSmall" />}
            <Text variant={options.length > 2 ? 'tag' : 'button'} tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.option,
    backgroundColor: colours.well,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.option,
    borderWidth: size.outline,
    borderColor: colours.well,
  },
  chosen: { backgroundColor: colours.panel, borderColor: colours.action },
}));
