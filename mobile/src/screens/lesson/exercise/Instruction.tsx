import type { ReactNode } from 'react';
import { Icon, Row, Text, Touchable, type Action } from '../../../components';
import { themedStyles } from '../../../theme';
import { FocusStop } from '../FocusStop';

interface Props {
  text: string;
  detail?: string;
  /** Takes the focus each time this has a new truthy value. */
  focusOn?: unknown;
  link: Action;
}

/** What to do next, beside the dock's one lesser action. */
export function Instruction({ text, detail, focusOn, link: { icon, ...link } }: Props): ReactNode {
  const styles = useStyles();
  const tone = link.disabled ? 'inkSoft' : 'actionInk';
  return (
    <Row gap="sm">
      <FocusStop on={focusOn} role="status" style={styles.text}>
        <Text variant="tag">{text}</Text>
        {detail && (
          <Text variant="note" tone="inkSoft">
            {detail}
          </Text>
        )}
      </FocusStop>
      <Touchable {...link} style={styles.link}>
        {icon && <Icon name={icon} tone={tone} size="iconSmall" />}
        <Text variant="tag" tone={tone}>
          {link.label}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  text: { flex: 1, paddingVertical: space.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
