import { GOAL_MINUTES, latinDigits } from '@ayah-grove/core/input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  Card,
  ChoiceGroup,
  ChoicePill,
  FieldError,
  IconButton,
  Row,
  Stack,
  Text,
  useInputColours,
  type Draft,
} from '../../components';
import { themedStyles } from '../../theme';

const STEP = 5;
const USUAL_GOALS = [5, 10, 20, 30];
/** Three digits fit between the buttons of a small phone up to this size. */
const GROWTH_LIMIT = 1.2;

export function GoalPicker({ draft }: { draft: Draft<number> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColours = useInputColours();
  const { error, ...input } = draft.field;
  const minutes = Number(latinDigits(input.value)) || 0;
  const choose = (goal: number): void =>
    input.onChangeText(String(Math.min(Math.max(goal, GOAL_MINUTES.min), GOAL_MINUTES.max)));

  return (
    <Stack>
      <Card style={styles.card}>
        <Row justify="space-between">
          <IconButton
            kind="wash"
            icon="remove"
            label={t('onboarding.goal.less', { count: STEP })}
            disabled={minutes === GOAL_MINUTES.min}
            onPress={() => choose((Math.ceil(minutes / STEP) - 1) * STEP)}
          />
          <TextInput
            {...input}
            {...inputColours}
            aria-label={t('onboarding.goal.label')}
            aria-invalid={error !== undefined}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={GROWTH_LIMIT}
            style={styles.figure}
          />
          <IconButton
            kind="wash"
            icon="add"
            label={t('onboarding.goal.more', { count: STEP })}
            disabled={minutes === GOAL_MINUTES.max}
            onPress={() => choose((Math.floor(minutes / STEP) + 1) * STEP)}
          />
        </Row>
        <Text tone="inkSoft" centred>
          {t('onboarding.goal.unit')}
        </Text>
      </Card>
      {error !== undefined && <FieldError message={error} />}
      <ChoiceGroup label={t('onboarding.goal.usual')}>
        {USUAL_GOALS.map(goal => (
          <ChoicePill
            key={goal}
            label={t('common.minutes', { count: goal })}
            text={String(goal)}
            chosen={goal === minutes}
            onPress={() => choose(goal)}
            style={styles.pill}
          />
        ))}
      </ChoiceGroup>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours, size, space, type }) => ({
  card: { padding: space.gutter, gap: space.sm },
  figure: {
    width: size.emblem,
    minHeight: size.row,
    padding: 0,
    fontFamily: type.figure.fontFamily,
    fontSize: type.figure.fontSize,
    textAlign: 'center',
    color: colours.ink,
    borderBottomWidth: size.outline,
    borderColor: colours.edge,
    outlineColor: colours.actionInk,
  },
  pill: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
}));
