import { utcDate } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup } from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { formatDate } from '../../i18n';

/** Sessions that the server refused, each with its reason. Most learners never see this. */
export function SetAsideSection(): ReactNode {
  const { t } = useTranslation();
  const { rejected, resendRejected, today } = useLearner();
  if (rejected.length === 0) return null;
  return (
    <>
      <RowGroup title={t('settings.setAside.title')}>
        {rejected.map(({ session, reason }) => (
          <ListRow
            key={session.id}
            label={t('settings.setAside.session', {
              date: formatDate(session.days[0]?.date ?? utcDate(session.startedAt), today),
              count: session.answers.length,
            })}
            detail={reason}
          />
        ))}
      </RowGroup>
      <Notice
        text={t('settings.setAside.why')}
        action={{ label: t('settings.setAside.resend'), onPress: resendRejected }}
      />
    </>
  );
}
