import Pdf from 'react-native-pdf';

export interface PdfPagesProps {
  name: string;
  uri: string;
  bytes: Uint8Array;
  onError: () => void;
}

export default function PdfPages({ uri, onError }: PdfPagesProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={{ flex: 1 }} />;
}
