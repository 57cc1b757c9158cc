import { spokenLanguage } from '@fmm/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { holidayOffer } from '../../services/holidays';

/** The countries stay at hand while another region's holidays are fetched. */
export function useHolidayOffer(region: string | null) {
  const language = spokenLanguage().tag.slice(0, 2);
  const { data, isError, isPaused, isPlaceholderData, refetch } = useQuery({
    queryKey: ['holiday offer', region, language],
    queryFn: () => holidayOffer(region, language),
    placeholderData: keepPreviousData,
    retry: false,
  });
  const current = isPlaceholderData ? undefined : data;
  return {
    countries: data?.countries ?? [],
    states: data?.states.filter(({ code }) => code.split('-')[0] === region?.split('-')[0]) ?? [],
    holidays: current?.holidays,
    unreachable: !current && (isError || isPaused),
    retry: () => void refetch(),
  };
}
