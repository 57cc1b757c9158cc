import { t } from '@fmm/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { Text } from '../ui/Text';

export interface PdfPagesProps {
  name: string;
  uri: string;
  bytes: Uint8Array;
  onError: () => void;
}

// On Android the screen that scrolls around the viewer takes every drag up or down, so pages turn sideways.
const sideways = Platform.OS === 'android';

export default function PdfPages({ uri, onError }: PdfPagesProps) {
  const [place, setPlace] = useState({ page: 1, pages: 1 });
  return (
    <>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        horizontal={sideways}
        enablePaging={sideways}
        onPageChanged={(page, pages) => setPlace({ page, pages })}
        onError={onError}
        style={{ flex: 1 }}
      />
      {place.pages > 1 && (
        <Text variant="small" centred>
          {t('Page {page} of {pages}', { page: place.page, pages: place.pages })}
        </Text>
      )}
    </>
  );
}
