import { t, type FeedScope } from '@fmm/core';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { feedStatus, makeFeed, revokeFeed } from '../../services/calendar-feed';
import { useMe } from '../useRecords';

export function useCalendarFeed() {
  const { confirm, toast } = useFeedback();
  const [address, setAddress] = useState<string | null>(null);
  const status = useQuery({ queryKey: ['calendar feed', useMe().id], queryFn: feedStatus, retry: false });
  const feed = status.data?.feed;
  const agreed = (title: string, label: string) =>
    confirm({
      title,
      message: t('Calendars that use the old address stop getting updates.'),
      confirm: label,
      danger: true,
    });
  return {
    feed,
    unreachable: status.isError || status.isPaused,
    /** Known only just after it was made. */
    address,
    async make(scope: FeedScope) {
      if (feed && !(await agreed(t('Replace your calendar address?'), t('Replace')))) return;
      setAddress(await makeFeed(scope));
      await status.refetch();
    },
    async revoke() {
      if (!(await agreed(t('Turn your calendar feed off?'), t('Turn off')))) return;
      await revokeFeed();
      setAddress(null);
      await status.refetch();
    },
    async copy() {
      const copied = await setStringAsync(address ?? '');
      toast(copied ? t('Address copied') : t('Select the address and copy it'), { failure: !copied });
    },
  };
}
