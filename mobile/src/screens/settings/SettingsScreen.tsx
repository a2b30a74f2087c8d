import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, ListRow, RowGroup, Screen, SwitchRow } from '../../components';
import { useSlice } from '../../hooks/useStores';
import type { StackProps } from '../../navigation/types';
import { AccountSection } from './AccountSection';
import { ReadingSection, ThemeSection } from './DisplaySections';
import { NotificationSection } from './NotificationSection';
import { NameCard, StudySection } from './ProfileSections';
import { SetAsideSection } from './SetAsideSection';

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const optedIn = useSlice('learner', learner => learner.profile.leaderboardOptIn);
  const editProfile = useSlice('learner', learner => learner.editProfile);
  return (
    <Screen header={<Header title={t('settings.title')} onBack={navigation.goBack} />}>
      <NameCard />
      <SetAsideSection />
      <ThemeSection />
      <StudySection />
      <ReadingSection />
      <NotificationSection />
      <RowGroup title={t('settings.leaderboard.title')}>
        <SwitchRow
          label={t('settings.leaderboard.optIn')}
          detail={t('settings.leaderboard.detail')}
          value={optedIn}
          onChange={leaderboardOptIn => editProfile({ leaderboardOptIn })}
        />
      </RowGroup>
      <RowGroup title={t('settings.about.title')}>
        <ListRow
          opens
          icon="library-outline"
          label={t('settings.credits.title')}
          detail={t('settings.about.detail')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <AccountSection />
    </Screen>
  );
}
