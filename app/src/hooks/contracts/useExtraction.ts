import { attachmentName, type Attachment, type SheetOptions } from '@fmm/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { localFileOf, release } from '../../services/files/local-file';
import { extractBudget } from '../../services/spreadsheets';
import { useFileContent } from '../attachments/useFileContent';
import { useSyncStatus } from '../sync/useSyncStatus';

/** Has the server read a budget's spreadsheet, as soon as it can be reached and for as long as that is `wanted`. */
export function useExtraction(source: Attachment, wanted: boolean) {
  const { offline } = useSyncStatus();
  const content = useFileContent(source);
  const [options, setOptions] = useState<SheetOptions>({});
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['extraction', source.id, options],
    async queryFn() {
      const file = await localFileOf(content.bytes as Uint8Array, attachmentName(source), source.mime);
      return extractBudget(file, options).finally(() => release(file));
    },
    enabled: wanted && !offline && !!content.bytes,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return {
    extraction: data,
    options,
    setOptions,
    offline,
    reading: isFetching,
    problem: content.problem ?? error?.message,
    retry: () => (content.bytes ? refetch() : content.retry()),
  };
}
