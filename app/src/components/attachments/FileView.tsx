import { attachmentName, isPdf, showsInApp, t, type Attachment } from '@fmm/core';
import { lazy, Suspense, useState } from 'react';
import { Image, View } from 'react-native';
import { useFileAddress, useFileContent, useShareAttachment } from '../../hooks/attachments/useFileContent';
import { radius, themedStyles } from '../../theme';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Loading } from '../ui/Loading';
import { Stack } from '../ui/Stack';

const PdfPages = lazy(() => import('./PdfPages'));

interface FileViewProps {
  attachment: Attachment;
  height?: number;
}

function ShareInstead({ attachment, why }: FileViewProps & { why: string }) {
  const share = useShareAttachment();
  return (
    <Stack gap="sm">
      <Callout>{why}</Callout>
      <Button label={t('Open in another app')} icon="open-outline" onPress={() => share(attachment)} />
    </Stack>
  );
}

function Content({ attachment, height = 420 }: FileViewProps) {
  const styles = useStyles();
  const name = attachmentName(attachment);
  const { bytes, problem, retry } = useFileContent(attachment);
  const uri = useFileAddress(bytes, name, attachment.mime);
  const [unreadable, setUnreadable] = useState(false);
  const onError = () => setUnreadable(true);
  if (unreadable) return <ShareInstead attachment={attachment} why={t("This file can't be shown here.")} />;
  if (problem) {
    return (
      <Stack gap="sm">
        <Callout tone="amber">{problem}</Callout>
        <Button label={t('Try again')} icon="refresh" onPress={retry} />
      </Stack>
    );
  }
  const loading = <Loading message={t('Opening the file')} />;
  return (
    <View style={[styles.frame, { height }]}>
      {!bytes || !uri ? (
        loading
      ) : isPdf(attachment.mime) ? (
        <Suspense fallback={loading}>
          <PdfPages name={name} uri={uri} bytes={bytes} onError={onError} />
        </Suspense>
      ) : (
        <Image
          source={{ uri }}
          alt={attachment.caption || name}
          resizeMode="contain"
          onError={onError}
          style={styles.image}
        />
      )}
    </View>
  );
}

/** Shows an image or a PDF in place, and offers any other file to another app. */
export function FileView(props: FileViewProps) {
  const { id, mime } = props.attachment;
  if (showsInApp(mime)) return <Content key={id} {...props} />;
  return <ShareInstead {...props} why={t('Spreadsheets and Word files open in their own apps.')} />;
}

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: tones.grey.tint,
    justifyContent: 'center',
  },
  image: { flex: 1 },
}));
