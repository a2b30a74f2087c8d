import { parseDisplayName, parseGoal } from '@ayah-grove/core/input';
import type { ProfileEdit } from '@ayah-grove/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Icon,
  ListRow,
  Name,
  Row,
  RowGroup,
  Sheet,
  Stack,
  Text,
  useDraft,
} from '../../components';
import { useSlice } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import { GoalPicker } from '../onboarding/GoalPicker';
import { LevelPicker } from '../onboarding/LevelPicker';
import { NameField } from '../onboarding/NameField';

/** A sheet that changes the profile, and closes when it has. */
function useProfileSheet() {
  const editProfile = useSlice('learner', learner => learner.editProfile);
  const [visible, setVisible] = useState(false);
  return {
    sheet: { visible, onClose: () => setVisible(false) },
    open: () => setVisible(true),
    save: (edit: ProfileEdit) => {
      editProfile(edit);
      setVisible(false);
    },
  };
}

interface FormProps {
  initial: string;
  onSave: (edit: ProfileEdit) => void;
}

function NameForm({ initial, onSave }: FormProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(parseDisplayName, initial);
  const save = (): void => draft.submit(displayName => onSave({ displayName }));
  return (
    <>
      <NameField draft={draft} onSubmit={save} />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}

function GoalForm({ initial, onSave }: FormProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(parseGoal, initial);
  return (
    <>
      <GoalPicker draft={draft} />
      <Button
        label={t('common.save')}
        onPress={() => draft.submit(dailyGoalMin => onSave({ dailyGoalMin }))}
      />
    </>
  );
}

export function NameCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useSlice('learner', learner => learner.profile);
  const { largeText } = useTheme();
  const { sheet, open, save } = useProfileSheet();
  return (
    <>
      <Card label={t('settings.editName', { name: displayName })} onPress={open}>
        <Row>
          {!largeText && <Avatar name={displayName} size="row" />}
          <Stack fill gap="none">
            <Name variant="heading">{displayName}</Name>
            <Text variant="note" tone="inkSoft">
              {email}
            </Text>
          </Stack>
          <Icon name="create-outline" tone="actionInk" />
        </Row>
      </Card>
      <Sheet {...sheet} title={t('onboarding.name.question')}>
        <NameForm initial={displayName} onSave={save} />
      </Sheet>
    </>
  );
}

export function StudySection(): ReactNode {
  const { t } = useTranslation();
  const profile = useSlice('learner', learner => learner.profile);
  const goal = useProfileSheet();
  const level = useProfileSheet();
  return (
    <>
      <RowGroup title={t('settings.study.title')}>
        <ListRow
          opens
          icon="time-outline"
          label={t('settings.study.goal')}
          detail={t('common.minutes', { count: profile.dailyGoalMin })}
          onPress={goal.open}
        />
        <ListRow
          opens
          icon="leaf-outline"
          label={t('onboarding.level.label')}
          detail={t(`onboarding.levels.${profile.level}.name`)}
          onPress={level.open}
        />
      </RowGroup>
      <Sheet {...goal.sheet} title={t('settings.study.goal')}>
        <GoalForm initial={String(profile.dailyGoalMin)} onSave={goal.save} />
      </Sheet>
      <Sheet {...level.sheet} title={t('onboarding.level.label')}>
        <LevelPicker value={profile.level} onChange={chosen => level.save({ level: chosen })} />
      </Sheet>
    </>
  );
}
