import { getWorkDate } from '@harupum/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoCloseReviewSheet } from '@/components/attendance/AutoCloseReviewSheet';
import { Banner } from '@/components/common/Banner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectAutoClosedAttendances } from '@/store/attendance/attendanceSelectors';

/** Asks for the review of one auto-closed attendance at a time, latest first. */
export function AutoCloseBanner() {
  const { t } = useTranslation('home');
  const { formatDate, formatTime } = useFormat();
  const attendance = useAppSelector(selectAutoClosedAttendances).at(-1);
  const [reviewedId, setReviewedId] = useState<string | null>(null);

  if (!attendance) return null;

  return (
    <>
      <Banner
        tone="warning"
        title={t('review.bannerTitle', { date: formatDate(getWorkDate(attendance.clockInAt)) })}
        message={t('review.bannerMessage', { time: formatTime(attendance.clockOutAt) })}
        action={{ label: t('review.action'), onPress: () => setReviewedId(attendance.id) }}
      />
      {reviewedId === attendance.id && (
        <AutoCloseReviewSheet attendance={attendance} onClose={() => setReviewedId(null)} />
      )}
    </>
  );
}
